import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { JobProgress } from '../../../components/JobProgress';
import { Notice } from '../../../components/Notice';
import { TrackIcon } from '../../../components/TrackIcon';
import { BASE_TRACK_KINDS, TRACK_NAMES } from '../../../domain/tracks';
import { findJob, isJobActive } from '../../../state/jobStore';
import { useJobStore, useProjectStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, Card, Column, Row, Text } from '../../../theme/primitives';
import { getTint, type ColorName } from '../../../theme/themes';
import { RADII } from '../../../theme/tokens';
import { useIsShort } from '../useIsShort';
import { TrackLevelRows } from './TrackLevelRows';

/** Offers separation, then shows its progress or failure. A separated project has no card. */
export function SeparationCard({ peaks }: { peaks: Uint8Array }) {
  const projectId = useOpenProject(project => project.id);
  const projectState = useOpenProject(project => project.state);
  const errorMessage = useOpenProject(project => project.errorMessage);
  const job = useJobStore(state => findJob(state, projectId, 'separation'));
  const separateProject = useJobStore(state => state.separateProject);
  const keepTracks = useJobStore(state => state.keepTracks);
  const hasTracks = useProjectStore(state => state.tracks.length > 0);
  const isShort = useIsShort();

  if (job && isJobActive(job)) {
    return (
      <Card>
        <JobProgress
          title={job.status === 'waiting' ? 'In the queue' : 'Separating'}
          job={job}
        >
          {isShort ? undefined : (
            <TrackLevelRows peaks={peaks} trackLevels={job.trackLevels} />
          )}
        </JobProgress>
      </Card>
    );
  }
  if (projectState === 'separated') {
    return null;
  }

  const hasFailed = projectState === 'failed';
  const startButton = (
    <Button
      variant="primary"
      isLarge
      icon={hasFailed ? 'refresh' : 'call-split'}
      label={hasFailed ? 'Retry' : 'Separate'}
      onPress={() => separateProject(projectId)}
    />
  );

  if (errorMessage !== null) {
    return (
      <Notice
        color={hasFailed ? 'danger' : 'warning'}
        message={errorMessage}
        detail={
          hasFailed ? job?.error?.detail : 'The app closed before it finished.'
        }
      >
        {startButton}
        {hasFailed && hasTracks && (
          <Button
            variant="neutral"
            label="Keep the current tracks"
            onPress={() => keepTracks(projectId)}
          />
        )}
      </Notice>
    );
  }
  return (
    <Card $gap={16}>
      <Column $gap={4}>
        <Text role="heading" $size="heading" $weight="medium">
          Split into six tracks
        </Text>
        <Caption>Runs on this phone, even offline.</Caption>
      </Column>
      {!isShort && <TrackTiles />}
      {startButton}
    </Card>
  );
}

function TrackTiles() {
  return (
    <TileGrid $gap={8}>
      {BASE_TRACK_KINDS.map(kind => (
        <Tile key={kind} $gap={2} $color={kind}>
          <TrackIcon kind={kind} color={kind} size={24} />
          <Text $size="caption" $weight="medium">
            {TRACK_NAMES[kind]}
          </Text>
        </Tile>
      ))}
    </TileGrid>
  );
}

const TileGrid = styled(Row)`
  flex-wrap: wrap;
`;

const Tile = styled(Column)<{ $color: ColorName }>`
  flex-basis: 30%;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  min-height: 64px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
