import { useMemo } from 'react';
import { LevelBars } from '../../../components/LevelBars';
import { TrackIcon } from '../../../components/TrackIcon';
import { useLayoutWidth } from '../../../components/useLayoutWidth';
import { BASE_TRACK_KINDS } from '../../../domain/tracks';
import { TRACK_LEVEL_COUNT, type Job } from '../../../state/jobStore';
import { useOpenProject } from '../../../state/useOpenProject';
import { Column, Fill, Row } from '../../../theme/primitives';
import { computeWaveformLevels } from '../waveformLevels';

const ROW_HEIGHT = 20;

interface TrackLevelRowsProps {
  peaks: Uint8Array;
  trackLevels: Job['trackLevels'];
}

/** One row for each track: its own levels as far as it is separated, then the song's in grey. */
export function TrackLevelRows({ peaks, trackLevels }: TrackLevelRowsProps) {
  const [width, handleLayout] = useLayoutWidth();
  const endMs = useOpenProject(project => project.durationMs);
  const songLevels = useMemo(
    () =>
      computeWaveformLevels(peaks, { startMs: 0, endMs }, TRACK_LEVEL_COUNT),
    [peaks, endMs],
  );

  return (
    <Column $gap={6}>
      {BASE_TRACK_KINDS.map(kind => {
        const levels = trackLevels[kind] ?? [];
        const separatedWidth = (width * levels.length) / TRACK_LEVEL_COUNT;
        return (
          <Row key={kind} $gap={8}>
            <TrackIcon kind={kind} color={kind} size={ROW_HEIGHT} />
            <Fill onLayout={handleLayout}>
              <Row>
                <LevelBars
                  levels={levels}
                  color={kind}
                  width={separatedWidth}
                  height={ROW_HEIGHT}
                />
                <LevelBars
                  levels={songLevels.slice(levels.length)}
                  color="border"
                  width={width - separatedWidth}
                  height={ROW_HEIGHT}
                />
              </Row>
            </Fill>
          </Row>
        );
      })}
    </Column>
  );
}
