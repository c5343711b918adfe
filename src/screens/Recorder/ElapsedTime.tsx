import type { ComponentProps } from 'react';
import { formatTime } from '../../format/time';
import { useTakeStore } from '../../state/StoresContext';
import { NumericText } from '../../theme/primitives';

export function ElapsedTime(textProps: ComponentProps<typeof NumericText>) {
  const text = useTakeStore(({ elapsedMs }) => formatTime(elapsedMs));
  return (
    <NumericText role="timer" $weight="light" {...textProps}>
      {text}
    </NumericText>
  );
}
