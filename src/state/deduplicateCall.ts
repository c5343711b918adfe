/** Returns the pending call for `key`, or else starts one. */
export function deduplicateCall<T>(
  pendingCalls: Map<string, Promise<T>>,
  key: string,
  startCall: () => Promise<T>,
): Promise<T> {
  const call =
    pendingCalls.get(key) ??
    startCall().finally(() => pendingCalls.delete(key));
  pendingCalls.set(key, call);
  return call;
}
