import { useEffect, useState, type ReactNode } from 'react';
import { formatPercent } from '../format/numbers';
import {
  Caption,
  Column,
  Fill,
  NumericText,
  Row,
  Text,
} from '../theme/primitives';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

/** Cancel replaces the button that starts the operation, so a double tap would press both. */
const CANCEL_ENABLE_DELAY_MS = 400;

interface ProgressPanelProps {
  title: string;
  subtitle?: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
  /** Replaces the progress bar. */
  children?: ReactNode;
}

/** A long operation's name, percentage and Cancel button. */
export function ProgressPanel({
  title,
  subtitle,
  progress,
  onCancel,
  children,
}: ProgressPanelProps) {
  const [canCancel, setCanCancel] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanCancel(true), CANCEL_ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column $gap={16}>
      <Row $gap={12}>
        <Fill>
          <Text $size="heading" $weight="medium">
            {title}
          </Text>
          {subtitle !== undefined && (
            <Caption numberOfLines={2}>{subtitle}</Caption>
          )}
        </Fill>
        <NumericText $size="display" $weight="light">
          {formatPercent(progress)}
        </NumericText>
      </Row>
      {children ?? <ProgressBar progress={progress} aria-label={title} />}
      <Button
        variant="neutral"
        label="Cancel"
        disabled={!canCancel}
        onPress={onCancel}
      />
    </Column>
  );
}
