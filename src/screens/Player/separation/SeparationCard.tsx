import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { JobProgress } from '../../../components/JobProgress';
import { Notice } from '../../../components/Notice';
import { TrackIcon } from '../../../components/TrackIcon';
import { BASE_TRACK_KINDS, TRACK_NAMES } from '../../../domain/tracks';
import { findJob } from '../../../state/jobStore';
import { useJobStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, Card, Column, Row, Text } from '../../../theme/primitives';
import { useIsShort } from '../windowSize';
import { TrackLevelRows } from './TrackLevelRows';

/** Offers separation, then shows its progress or failure. A separated project has no card. */
export function SeparationCard({ peaks }: { peaks: Uint8Array }) {
  const projectId = useOpenProject(project => project.id);
  const projectState = useOpenProject(project => project.state);
  const errorMessage = useOpenProject(project => project.errorMessage);
  const job = useJobStore(state => findJob(state, projectId, 'separation'));
  const separateProject = useJobStore(state => state.separateProject);
  const isShort = useIsShort();

  if (job && job.status !== 'failed') {
    return (
      <Card>
        <JobProgress
          title={job.status === 'waiting' ? 'Waiting' : 'Separating'}
          job={job}
        >
          <TrackLevelRows peaks={peaks} trackLevels={job.trackLevels} />
        </JobProgress>
      </Card>
    );
  }
  if (projectState === 'separated') {
    return null;
  }

  const hasFailed = projectState === 'failed';
  return (
    <Card $gap={16}>
      {errorMessage === null ? (
        <Column $gap={4}>
          <Text role="heading" $size="heading" $weight="medium">
            Split into six tracks
          </Text>
          <Caption>Runs on this phone, even offline.</Caption>
        </Column>
      ) : (
        <Notice
          color={hasFailed ? 'danger' : 'warning'}
          message={errorMessage}
          detail={
            hasFailed
              ? job?.error?.detail
              : 'The app closed before it finished.'
          }
        />
      )}
      {!isShort && !hasFailed && <TrackList />}
      <Button
        variant="primary"
        isLarge
        icon={hasFailed ? 'refresh' : 'call-split'}
        label={hasFailed ? 'Retry' : 'Separate'}
        onPress={() => separateProject(projectId)}
      />
    </Card>
  );
}

function TrackList() {
  return (
    <Row>
      {BASE_TRACK_KINDS.map(kind => (
        <TrackItem key={kind} $gap={4}>
          <TrackIcon kind={kind} color={kind} size={28} />
          <Text $size="small" $color="textSecondary" numberOfLines={1}>
            {TRACK_NAMES[kind]}
          </Text>
        </TrackItem>
      ))}
    </Row>
  );
}

const TrackItem = styled(Column)`
  flex: 1;
  align-items: center;
`;
