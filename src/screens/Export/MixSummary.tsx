import styled from 'styled-components/native';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { TrackIcon } from '../../components/TrackIcon';
import { useIsNarrow } from '../../components/windowSize';
import { getEffectiveGain, getVisibleTracks } from '../../domain/mix';
import { getBaseKind, TRACK_NAMES, type Track } from '../../domain/tracks';
import { formatPercent, formatPitch, formatSpeed } from '../../format/numbers';
import { Caption, Fill, NumericText, Row, Text } from '../../theme/primitives';

interface MixSummaryProps {
  tracks: readonly Track[];
  speed: number;
  pitchSemitones: number;
}

/** What "Current mix" will contain. */
export function MixSummary({ tracks, speed, pitchSemitones }: MixSummaryProps) {
  const columnCount = useIsNarrow() ? 2 : 3;
  const visibleTracks = getVisibleTracks(tracks);

  return (
    <DividedList>
      {visibleTracks.length === 0 ? (
        <ListRow
          title="Whole song"
          subtitle="Separate it to export single tracks"
        />
      ) : (
        <TrackGrid>
          {visibleTracks.map(track => {
            const gain = getEffectiveGain(track, visibleTracks);
            return (
              <TrackCell
                key={track.id}
                $gap={8}
                $columnCount={columnCount}
                accessible
              >
                <TrackIcon
                  kind={track.kind}
                  color={gain > 0 ? getBaseKind(track, tracks) : 'inactive'}
                />
                <Fill>
                  <Text
                    $size="caption"
                    $weight="medium"
                    $color={gain > 0 ? 'textPrimary' : 'textSecondary'}
                  >
                    {TRACK_NAMES[track.kind]}
                  </Text>
                  <Caption>{gain > 0 ? formatPercent(gain) : 'Off'}</Caption>
                </Fill>
              </TrackCell>
            );
          })}
        </TrackGrid>
      )}
      <ListRow
        title="Speed"
        trailing={<NumericText>{formatSpeed(speed)}</NumericText>}
      />
      <ListRow
        title="Pitch"
        trailing={<NumericText>{formatPitch(pitchSemitones)}</NumericText>}
      />
    </DividedList>
  );
}

const TrackGrid = styled(Row)`
  flex-wrap: wrap;
  padding-bottom: 8px;
`;

const TrackCell = styled(Row)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => Math.floor(100 / $columnCount)}%;
  padding: 6px 0;
`;
