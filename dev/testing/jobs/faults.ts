import type { FileSystem } from '../../../src/services/fileSystem';
import type { TestServices } from '../testServices';

/** `failure` rejects one write, `fullDisk` all of them until a file is removed, and `kill` ends the app. */
export const FAULT_KINDS = ['failure', 'fullDisk', 'kill'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

type Method = (...parameters: unknown[]) => Promise<unknown>;

const FILE_WRITE_METHODS = [
  'makeDirectory',
  'copyFile',
  'movePath',
  'removePath',
  'writeFile',
  'appendBytes',
  'writeBytes',
];

/**
 * Injects a fault at the file or database write with the index `writeIndex`, counted
 * from now. If that write has bytes, half of them reach the file first.
 */
export function injectFault(
  services: TestServices,
  kind: FaultKind,
  writeIndex: number,
) {
  const { freeBytes } = services.device;
  let writeCount = 0;
  let resolveKill: () => void;
  const kill = new Promise<void>(resolve => (resolveKill = resolve));

  async function raiseFault(): Promise<never> {
    if (kind === 'kill') {
      await services.killApp();
      resolveKill();
      return new Promise(() => {});
    }
    if (kind === 'fullDisk') {
      services.device.freeBytes = 0;
    }
    throw new Error(`injected ${kind} at writeIndex ${writeIndex}`);
  }

  function interceptWrites(service: object, methodName: string) {
    const write: Method = Reflect.get(service, methodName);
    const interceptedWrite: Method = async (...parameters) => {
      if (kind === 'fullDisk' && methodName === 'removePath') {
        if (await services.fileSystem.exists(String(parameters[0]))) {
          services.device.freeBytes = freeBytes;
        }
        return write(...parameters);
      }
      const index = writeCount++;
      if (index === writeIndex && parameters.some(ArrayBuffer.isView)) {
        await write(...parameters.map(truncateBytes));
      }
      const isFaulty = index === writeIndex || services.device.freeBytes === 0;
      return isFaulty ? raiseFault() : write(...parameters);
    };
    Reflect.set(service, methodName, interceptedWrite);
  }

  FILE_WRITE_METHODS.forEach(name =>
    interceptWrites(services.fileSystem, name),
  );
  interceptWrites(services.database, 'executeTransaction');
  return {
    waitForKill: () => kill,
    hasOccurred: () => writeCount > writeIndex,
  };
}

function truncateBytes(parameter: unknown): unknown {
  return ArrayBuffer.isView(parameter)
    ? new Uint8Array(
        parameter.buffer,
        parameter.byteOffset,
        Math.floor(parameter.byteLength / 2),
      )
    : parameter;
}

/** Holds the calls of a file method whose path satisfies `isMatch`, until `resumeCalls` is called. */
export function pauseCalls(
  fileSystem: FileSystem,
  methodName: keyof FileSystem,
  isMatch: (path: string) => boolean = () => true,
) {
  const method = fileSystem[methodName] as Method;
  let resumeCalls!: () => void;
  let resolvePause: () => void;
  const resumption = new Promise<void>(resolve => (resumeCalls = resolve));
  const pause = new Promise<void>(resolve => (resolvePause = resolve));

  const pausedMethod: Method = async (...parameters) => {
    if (isMatch(String(parameters[0]))) {
      resolvePause();
      await resumption;
    }
    return method(...parameters);
  };
  Reflect.set(fileSystem, methodName, pausedMethod);
  return { waitForPause: () => pause, resumeCalls };
}

/** Holds every append, and so every job that writes audio, until `resumeWrites` is called. */
export function pauseWrites({ fileSystem }: TestServices) {
  const { waitForPause, resumeCalls } = pauseCalls(fileSystem, 'appendBytes');
  return { waitForPause, resumeWrites: resumeCalls };
}
