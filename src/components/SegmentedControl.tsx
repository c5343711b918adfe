import styled from 'styled-components/native';
import { Text } from '../theme/primitives';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from '../theme/tokens';
import { Touchable } from './Touchable';

/** Extends a segment's touch target over the frame's outline and padding. */
const SEGMENT_HIT_SLOP = { top: 4, bottom: 4 };

export interface Option<T> {
  value: T;
  label: string;
}

interface SegmentedControlProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
  'aria-label': string;
}

export function SegmentedControl<T>({
  options,
  value,
  onChange,
  'aria-label': label,
}: SegmentedControlProps<T>) {
  return (
    <Frame role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}
          >
            <Text
              $weight="medium"
              $color={isSelected ? 'onAccent' : 'textPrimary'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 2px;
  border-width: ${OUTLINE_WIDTH}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme }) => theme.colors.border};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 0 8px;
  border-radius: 3px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.accent : 'transparent'};
`;
