import { totalmem } from 'node:os';
import { createNodeFileSystem } from '../node/fileSystem';
import { createNodeMediaServices } from '../node/mediaServices';
import { createNodeModelRuntime } from '../node/modelRuntime';

export type CliServices = Awaited<ReturnType<typeof createCliServices>>;

/** Returns the services that import, separation and analysis need. */
export async function createCliServices(rootDirectory: string) {
  const fileSystem = await createNodeFileSystem(rootDirectory);
  return {
    fileSystem,
    modelRuntime: createNodeModelRuntime(fileSystem),
    device: {
      getTotalMemoryBytes: async () => totalmem(),
      setKeepAwake() {},
      async hideSplashScreen() {},
    },
    ...createNodeMediaServices(fileSystem),
  };
}
