import express from 'express';
import { once } from 'node:events';
import { appendFile, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { SPLITTABLE_KINDS, type SplittableKind } from '../../src/domain/tracks';
import { getDetailModelPath } from '../modelHost/manifest';
import { createModelHostRouter } from '../modelHost/router';
import { createTestDirectory, registerCleanup } from './cleanup';
import { createFakeModelFile } from './fakeModelRuntime';

export interface TestModelHost {
  url: string;
  modelDirectory: string;
  /**
   * `offline` drops every connection. The other faults affect model files only:
   * `failing` answers 503, `stalling` never answers and `corrupting` alters the bytes.
   */
  mode: 'online' | 'offline' | 'failing' | 'stalling' | 'corrupting';
  requests: Array<{ method: string; path: string; range?: string }>;
}

/** Returns a directory with a fake model file for each splittable kind. */
export async function createFakeModelDirectory(): Promise<string> {
  const directory = await createTestDirectory();
  await Promise.all(
    SPLITTABLE_KINDS.map(kind =>
      writeFile(getDetailModelPath(directory, kind), createFakeModelFile(kind)),
    ),
  );
  return directory;
}

/** Changes the hash of the host's fake model for `kind`. The model stays loadable. */
export function publishModelUpdate(
  { modelDirectory }: TestModelHost,
  kind: SplittableKind,
): Promise<void> {
  return appendFile(getDetailModelPath(modelDirectory, kind), ' ');
}

/** Serves the models in `modelDirectory` on a loopback port until the test ends. */
export async function startTestModelHost(
  modelDirectory: string,
): Promise<TestModelHost> {
  const host: TestModelHost = {
    url: '',
    modelDirectory,
    mode: 'online',
    requests: [],
  };

  const server = express()
    .use(({ method, path, headers, socket }, _response, next) => {
      host.requests.push({ method, path, range: headers.range });
      return host.mode === 'offline' ? socket.destroy() : next();
    })
    .get('/*.tflite', (_request, response, next) => {
      if (host.mode === 'failing') {
        response.sendStatus(503);
      } else if (host.mode === 'corrupting') {
        response.once('pipe', file =>
          file.prependOnceListener('data', (bytes: Buffer) => bytes[0]++),
        );
        next();
      } else if (host.mode === 'online') {
        next();
      }
    })
    .use(createModelHostRouter(modelDirectory))
    .listen(0, '127.0.0.1');

  await once(server, 'listening');
  registerCleanup(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
  host.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return host;
}
