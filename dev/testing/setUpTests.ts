import { terminateWorkers } from '../node/workers';
import { runCleanups } from './cleanup';

afterEach(async () => {
  jest.useRealTimers();
  await runCleanups();
});
afterAll(terminateWorkers);
