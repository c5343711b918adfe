import { UnreadableInputError } from '../../jobs/mixInputs';
import { useJobStore, usePlaybackStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Says why playback stopped, or which audio file is missing. */
export function PlaybackNotice() {
  const error = usePlaybackStore(state => state.error);
  const projectId = useOpenProject(project => project.id);
  const isSeparated = useOpenProject(project => project.state === 'separated');
  const separateProject = useJobStore(state => state.separateProject);
  if (error === null) {
    return null;
  }

  const isBaseTrackLost =
    error instanceof UnreadableInputError &&
    error.track?.parentTrackId === null;
  if (isBaseTrackLost && !isSeparated) {
    // The Player shows the progress or failure of the separation that restores it.
    return null;
  }

  return (
    <Notice message={error.message} detail={error.detail}>
      {isBaseTrackLost && (
        <Button
          icon="call-split"
          label="Separate again"
          onPress={() => separateProject(projectId)}
        />
      )}
    </Notice>
  );
}
