import { useEffect } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { JobProgress } from '../../components/JobProgress';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TrackIcon } from '../../components/TrackIcon';
import {
  DETAIL_TRACK_KINDS,
  getChildTracks,
  isSplittableKind,
  TRACK_NAMES,
  type SplittableKind,
  type Track,
} from '../../domain/tracks';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { findJob, isJobActive } from '../../state/jobStore';
import { findModel } from '../../state/modelStore';
import {
  useJobStore,
  useModelStore,
  useProjectStore,
} from '../../state/StoresContext';
import { Row, Text } from '../../theme/primitives';
import { FailureNotice } from './FailureNotice';
import { ModelCard } from './ModelCard';
import { useFailureDismissal } from './useFailureDismissal';

export function DetailSplitSheet({ route }: ScreenProps<'DetailSplit'>) {
  const closeScreen = useCloseScreen();
  const track = useProjectStore(state =>
    state.tracks.find(({ id }) => id === route.params.trackId),
  );

  // A new separation replaces every track, possibly while this sheet is open.
  useEffect(() => {
    if (track === undefined) {
      closeScreen();
    }
  }, [track, closeScreen]);

  return track && isSplittableKind(track.kind) ? (
    <SplitOptions track={track} kind={track.kind} onSplit={closeScreen} />
  ) : null;
}

interface SplitOptionsProps {
  track: Track;
  kind: SplittableKind;
  onSplit(): void;
}

function SplitOptions({ track, kind, onSplit }: SplitOptionsProps) {
  const isSplit = useProjectStore(
    state => getChildTracks(track, state.tracks).length > 0,
  );
  const isModelReady = useModelStore(
    state => findModel(state, kind)?.status === 'ready',
  );
  const job = useJobStore(state =>
    findJob(state, track.projectId, 'detailSplit', track.id),
  );
  const splitTrack = useJobStore(state => state.splitTrack);
  const dismissUpdateError = useModelStore(state => state.dismissUpdateError);
  useFailureDismissal(track, isModelReady);
  useEffect(() => () => dismissUpdateError(kind), [dismissUpdateError, kind]);

  async function startSplit() {
    dismissUpdateError(kind);
    if (await splitTrack(track)) {
      onSplit();
    }
  }

  return (
    <Sheet
      title={`Split ${TRACK_NAMES[kind]}`}
      subtitle="Runs on this phone. Audio is never uploaded."
      footer={
        <>
          <ModelCard kind={kind} />
          {job && isJobActive(job) ? (
            <JobProgress title="Splitting" job={job} />
          ) : (
            <>
              <FailureNotice
                kind={kind}
                splitError={job?.error}
                fallback={
                  isSplit && (
                    <Notice
                      color="success"
                      message="Already split"
                      detail="Splitting again replaces these tracks."
                    />
                  )
                }
              />
              <Button
                variant="primary"
                isLarge
                icon="call-split"
                label={isSplit ? 'Split again' : 'Split'}
                disabled={!isModelReady}
                onPress={startSplit}
              />
            </>
          )}
        </>
      }
    >
      <PartList>
        {DETAIL_TRACK_KINDS[kind].map(detailKind => (
          <Part key={detailKind} $gap={12}>
            <TrackIcon kind={detailKind} color={kind} />
            <Text>{TRACK_NAMES[detailKind]}</Text>
          </Part>
        ))}
      </PartList>
    </Sheet>
  );
}

const PartList = styled(Row)`
  flex-wrap: wrap;
`;

const Part = styled(Row)`
  min-width: 50%;
  padding: 8px 8px 8px 0;
`;
