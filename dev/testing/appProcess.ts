import { mapValues } from 'es-toolkit';

/** Simulates the lifetime of one run of the app. */
export function createAppProcess() {
  const pendingCalls = new Set<Promise<unknown>>();
  let isKilled = false;

  const blockIfKilled = () => (isKilled ? new Promise(() => {}) : undefined);

  async function runCall(startCall: () => Promise<unknown>) {
    if (isKilled) {
      return blockIfKilled();
    }
    const call = startCall();
    pendingCalls.add(call);
    return call.finally(() => {
      pendingCalls.delete(call);
      return blockIfKilled();
    });
  }

  return {
    /** Returns a copy of `service`, whose methods must be asynchronous, that dies with the process. */
    bindService<Service extends object>(service: Service): Service {
      return mapValues(service, (member: unknown) =>
        typeof member === 'function'
          ? (...parameters: unknown[]) => runCall(() => member(...parameters))
          : member,
      ) as Service;
    },

    /** Afterwards no bound call takes effect or settles, so no `catch` or `finally` block runs. */
    async kill(): Promise<void> {
      isKilled = true;
      await Promise.allSettled(pendingCalls);
    },
  };
}
