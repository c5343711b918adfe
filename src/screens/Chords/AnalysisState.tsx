import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { JobProgress } from '../../components/JobProgress';
import { Notice } from '../../components/Notice';
import { useOpenProject } from '../../state/useOpenProject';
import { Card, Fill } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { useAnalysis } from './useAnalysis';

/** What the Chords screen shows while it has no chart. */
export function AnalysisState() {
  const { job, startAnalysis, dismissAnalysis } = useAnalysis();
  const isAnalyzed = useOpenProject(project => project.analyzedAt !== null);

  if (job?.error) {
    return (
      <Centered>
        <Notice message={job.error.message} detail={job.error.detail}>
          <Button icon="refresh" label="Retry" onPress={startAnalysis} />
          {isAnalyzed && (
            <Button
              variant="neutral"
              label="Keep the current chords"
              onPress={dismissAnalysis}
            />
          )}
        </Notice>
      </Centered>
    );
  }
  if (job) {
    return (
      <Centered>
        <Card>
          <JobProgress title="Finding chords" job={job} />
        </Card>
      </Centered>
    );
  }
  if (isAnalyzed) {
    return (
      <EmptyState
        illustration={<Icon name="music-off" color="textSecondary" size={56} />}
        title="No chords found"
        description="This recording has no steady beat to put chords on. You can still loop it and slow it down."
      >
        <Button icon="refresh" label="Analyse again" onPress={startAnalysis} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<Icon name="view-grid-outline" color="accent" size={56} />}
      title="See the chords, beat by beat"
      description="Partwise finds the chords, key and tempo on this phone."
    >
      <Button
        variant="primary"
        isLarge
        icon="magnify"
        label="Find chords"
        onPress={startAnalysis}
      />
    </EmptyState>
  );
}

const Centered = styled(Fill)`
  justify-content: center;
  padding: ${SCREEN_MARGIN}px;
`;
