import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts `children` in a later render, which React divides into slices. One long render
 * would keep the JS thread from refilling the audio queue.
 */
export function DeferredMount({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
