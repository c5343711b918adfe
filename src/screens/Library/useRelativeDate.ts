import { useReducer } from 'react';
import { formatRelativeDate } from '../../format/dates';
import { useAppStateChange } from '../../state/useAppStateChange';

/** Formats `timestamp` again on each return to the foreground, which can be days later. */
export function useRelativeDate(timestamp: number): string {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useAppStateChange('active', forceRender);
  return formatRelativeDate(timestamp);
}
