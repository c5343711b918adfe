import type { ReactNode } from 'react';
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
      <Button variant="neutral" label="Cancel" onPress={onCancel} />
    </Column>
  );
}
