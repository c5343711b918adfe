import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { formatPercent } from '../../format/numbers';
import type { Job } from '../../state/jobStore';
import { Caption, Fill, NumericText, Row } from '../../theme/primitives';
import { RADII } from '../../theme/tokens';
import { BEAT_CELL_HEIGHT } from './BeatCell';
import { ChordModeButton } from './ChordModeButton';
import { ScrollingBeats } from './ScrollingBeats';
import { useAnalysis } from './useAnalysis';
import { useChart } from './useChart';

/** The Player's row of chords, or the state of the analysis that will fill it. */
export function ChordStrip() {
  const beats = useChart();
  const { job } = useAnalysis();

  if (beats.length > 0) {
    return (
      <Row $gap={4}>
        <ScrollingBeats beats={beats} />
        <ChordModeButton />
      </Row>
    );
  }
  return job ? <AnalysisStatus job={job} /> : null;
}

/** Opens the Chords screen, where the analysis can be cancelled or retried. */
function AnalysisStatus({ job }: { job: Job }) {
  const navigation = useNavigation();
  const label =
    job.status === 'failed' ? 'Chord analysis failed' : 'Finding chords';

  return (
    <StatusFrame
      aria-label={label}
      onPress={() => navigation.navigate('Chords')}
    >
      {job.status === 'failed' ? (
        <>
          <Icon name="alert-circle-outline" color="danger" />
          <Fill>
            <Caption>{label}</Caption>
          </Fill>
          <Icon name="chevron-right" color="textSecondary" />
        </>
      ) : (
        <>
          <Caption>{label}</Caption>
          <Fill>
            <ProgressBar progress={job.progress} aria-label={label} />
          </Fill>
          <NumericText $size="caption">
            {formatPercent(job.progress)}
          </NumericText>
        </>
      )}
    </StatusFrame>
  );
}

const StatusFrame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${BEAT_CELL_HEIGHT}px;
  padding: 0 12px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;
