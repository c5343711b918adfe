import express, { type RequestHandler } from 'express';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createModelHostRouter } from '../modelHost/router';
import { DETAIL_MODELS_DIRECTORY, PROJECT_DIRECTORY } from '../node/paths';

/** Maps URL paths to paths in the project. */
const SERVED_FILES = {
  '/preview': 'dev/index.html',
  '/preview/replaced': 'dev/browser/replaced.html',
  '/preview/fonts/MaterialDesignIcons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/preview/sql.wasm': 'node_modules/sql.js/dist/sql-wasm-browser.wasm',
  '/preview/ffmpeg.wasm': 'node_modules/@ffmpeg/core/dist/umd/ffmpeg-core.wasm',
};

const SERVED_DIRECTORIES = {
  '/preview/fonts': 'assets/fonts',
  '/preview/litert': 'node_modules/@litertjs/core/wasm',
};

/** Adds the browser preview and the model host to Metro, and prints their addresses. */
export function createPreviewServer(metroMiddleware: RequestHandler) {
  const server = express();
  server.use(
    setHeaders({
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    }),
  );
  // By default, each load would compress and transfer 40 MB of WebAssembly again.
  server.use(
    '/preview',
    setHeaders({ 'Cache-Control': 'no-cache, no-transform' }),
  );

  for (const [urlPath, path] of Object.entries(SERVED_FILES)) {
    server.get(urlPath, (_request, response) =>
      response.sendFile(path, { root: PROJECT_DIRECTORY }),
    );
  }
  for (const [urlPath, path] of Object.entries(SERVED_DIRECTORIES)) {
    server.use(urlPath, express.static(join(PROJECT_DIRECTORY, path)));
  }
  server.use('/model-host', createModelHostRouter(DETAIL_MODELS_DIRECTORY));
  server.use(metroMiddleware);

  const origin = `http://localhost:${getMetroPort()}`;
  console.info(`Browser preview: ${origin}/preview`);
  console.info(`Model host:      ${origin}/model-host\n`);
  return server;
}

function setHeaders(headers: Record<string, string>): RequestHandler {
  return (_request, response, next) => {
    response.set(headers);
    next();
  };
}

function getMetroPort() {
  const { values } = parseArgs({
    options: { port: { type: 'string' } },
    strict: false,
  });
  return values.port ?? process.env.RCT_METRO_PORT ?? 8081;
}
