import { expose } from 'comlink';
import { createTranscoder } from '../common/transcoder';

expose(
  createTranscoder(WebAssembly.compileStreaming(fetch('/preview/ffmpeg.wasm'))),
);
