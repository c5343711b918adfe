import { useCallback, useEffect, useState } from 'react';

type AsyncValue<T> =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'ready'; value: T };

/** Calls `loadValue` on mount, when it changes and on `reloadValue`. */
export function useAsyncValue<T>(
  loadValue: () => Promise<T>,
): [AsyncValue<T>, reloadValue: () => void] {
  const [result, setResult] = useState<AsyncValue<T>>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setResult({ status: 'ready', value }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  const reloadValue = useCallback(() => {
    setResult({ status: 'loading' });
    setReloadCount(count => count + 1);
  }, []);

  return [result, reloadValue];
}
