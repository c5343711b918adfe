import { clamp, range } from 'es-toolkit';
import styled from 'styled-components/native';
import { Caption, Column, Fill, Row } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';

const SEGMENT_COUNT = 30;
const RANGE_DB = 60;
const WARNING_DB = -12;
const DANGER_DB = -4;

/** Maps a peak amplitude to the meter's scale: 0 at -60 dBFS and 1 at full scale. */
export function convertPeakToLevel(peak: number): number {
  return clamp(1 + (20 * Math.log10(peak)) / RANGE_DB, 0, 1);
}

export function LevelMeter({ level }: { level: number }) {
  const litCount = Math.round(level * SEGMENT_COUNT);
  return (
    <Column $gap={8}>
      <Row
        $gap={3}
        accessible
        role="progressbar"
        aria-label="Input level"
        aria-valuemin={0}
        aria-valuemax={SEGMENT_COUNT}
        aria-valuenow={litCount}
      >
        {range(SEGMENT_COUNT).map(index => (
          <Segment
            key={index}
            $color={getSegmentColor(index)}
            $isLit={index < litCount}
          />
        ))}
      </Row>
      <Row>
        <Fill>
          <Caption>Quiet</Caption>
        </Fill>
        <Caption>Too loud</Caption>
      </Row>
    </Column>
  );
}

function getSegmentColor(index: number): ColorName {
  const levelDb = (index / SEGMENT_COUNT - 1) * RANGE_DB;
  if (levelDb >= DANGER_DB) {
    return 'danger';
  }
  return levelDb >= WARNING_DB ? 'warning' : 'success';
}

const Segment = styled.View<{ $color: ColorName; $isLit: boolean }>`
  flex: 1;
  height: 14px;
  border-radius: 2px;
  opacity: ${({ $isLit }) => ($isLit ? 1 : 0.2)};
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
