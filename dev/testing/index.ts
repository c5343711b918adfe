export { readWholeFile } from '../common/checkedFileSystem';
export { createJobControl } from '../common/jobControl';
export { writePickedFile } from '../common/pickedFile';
export * from '../common/signalMath';
export { encodeWav } from '../common/wavEncoder';
export { createTestDirectory, registerCleanup } from './cleanup';
export { createVideoFile } from './fakeMedia';
export {
  FAKE_CHUNK_FRAME_COUNT,
  FAKE_MODEL_SIZE_BYTES,
  createFakeModelFile,
  getFakeOutputGain,
} from './fakeModelRuntime';
export * from './inspection';
export * from './seedProjects';
export * from './signals';
export * from './testServices';
