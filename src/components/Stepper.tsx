import { clamp } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import { NumericText, Row } from '../theme/primitives';
import { Button } from './Button';

interface StepperProps {
  /** Names the value for screen readers: "pitch" gives "Decrease pitch" and "Increase pitch". */
  name: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  name,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps) {
  function stepValue(direction: 1 | -1) {
    const nextValue = clamp(value + direction * step, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row $gap={4}>
      <Button
        variant="neutral"
        icon="minus"
        aria-label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      <Value
        $weight="semibold"
        $align="center"
        aria-label={`${name} ${formatValue(value)}`}
      >
        {formatValue(value)}
      </Value>
      <Button
        variant="neutral"
        icon="plus"
        aria-label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </Row>
  );
}

const Value = styled(NumericText)`
  flex-grow: 1;
  min-width: 32px;
`;
