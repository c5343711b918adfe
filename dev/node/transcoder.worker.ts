import { expose } from 'comlink';
import createNodeEndpoint from 'comlink/dist/umd/node-adapter';
import { readFileSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { createTranscoder } from '../common/transcoder';

// @ffmpeg/core is built for a Web Worker, and reads `self.location` at start-up.
Object.assign(globalThis, { self: { location: { href: '' } } });

const wasmBytes = readFileSync(require.resolve('@ffmpeg/core/wasm'));

expose(
  createTranscoder(WebAssembly.compile(wasmBytes)),
  createNodeEndpoint(parentPort!),
);
