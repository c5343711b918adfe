import { chunk } from 'es-toolkit';
import { Column, Row, SectionLabel } from '../theme/primitives';
import { FillButton } from './Button';
import type { Option } from './SegmentedControl';

interface OptionGridProps<T> {
  label: string;
  options: readonly Option<T>[];
  columnCount: number;
  value: T | null;
  onChange(value: T): void;
}

/** A labelled choice of one among many short options. */
export function OptionGrid<T>({
  label,
  options,
  columnCount,
  value,
  onChange,
}: OptionGridProps<T>) {
  return (
    <Column $gap={8} role="radiogroup" aria-label={label}>
      <SectionLabel>{label}</SectionLabel>
      <Column $gap={4}>
        {chunk(options, columnCount).map((rowOptions, rowIndex) => (
          <Row key={rowIndex} $gap={4}>
            {rowOptions.map(option => (
              <FillButton
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                variant={option.value === value ? 'primary' : 'neutral'}
                label={option.label}
                onPress={() => onChange(option.value)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
