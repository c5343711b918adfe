import { expose } from 'comlink';
import createNodeEndpoint from 'comlink/dist/umd/node-adapter';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compileFunction } from 'node:vm';
import { parentPort } from 'node:worker_threads';
import { createInterpreter } from '../common/interpreter';

const WASM_DIRECTORY = join(require.resolve('@litertjs/core'), '../../wasm');

// @litertjs/core expects the globals of a Web Worker.
Object.assign(globalThis, {
  self: globalThis,
  importScripts(scriptPath: string) {
    const runScript = compileFunction(
      `${readFileSync(scriptPath, 'utf8')}; self.ModuleFactory = ModuleFactory`,
      ['require', '__dirname'],
    );
    runScript(require, WASM_DIRECTORY);
  },
});

expose(createInterpreter(WASM_DIRECTORY), createNodeEndpoint(parentPort!));
