import { useDeferredValue, useEffect } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { findProject } from '../../state/libraryStore';
import { useLibraryStore, useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Column, Screen } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { ChordStrip } from '../Chords/ChordStrip';
import { ControlPanel } from './ControlPanel';
import { Mixer } from './mixer/Mixer';
import { PlayerHeader } from './PlayerHeader';
import { SeparationCard } from './separation/SeparationCard';
import { LoopBar } from './timeline/LoopBar';
import { Timeline } from './timeline/Timeline';
import { usePeaks } from './usePeaks';
import { VideoPane } from './video/VideoPane';

/** Keeps its project open for as long as it is mounted. */
export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const { projectId } = route.params;
  const openProject = useProjectStore(state => state.openProject);
  const closeProject = useProjectStore(state => state.closeProject);
  const status = useProjectStore(state =>
    state.projectId === projectId ? state.status : 'closed',
  );
  const title = useLibraryStore(
    state => findProject(state, projectId)?.title ?? '',
  );

  useEffect(() => {
    openProject(projectId);
    return closeProject;
  }, [projectId, openProject, closeProject]);

  // React renders a deferred update in slices, which keeps the JS thread responsive.
  const deferredStatus = useDeferredValue(status);

  if (status === 'ready' && deferredStatus === 'ready') {
    return <PlayerContent />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      {status === 'failed' ? (
        <ErrorState
          title="This project can’t be opened"
          description="Its saved data couldn’t be read. Nothing was changed."
          onAction={() => openProject(projectId)}
        />
      ) : (
        <LoadingState label="Opening the project" />
      )}
    </Screen>
  );
}

function PlayerContent() {
  const hasVideo = useOpenProject(project => project.mediaType === 'video');
  const hasTracks = useProjectStore(state => state.tracks.length > 0);
  const peaks = usePeaks();

  return (
    <Screen>
      <PlayerHeader />
      <ScrollView alwaysBounceVertical={false}>
        <Content $gap={8}>
          <PlaybackNotice />
          {hasVideo && <VideoPane />}
          <ChordStrip />
          <Column>
            <Timeline peaks={peaks} />
            <LoopBar />
          </Column>
          <SeparationCard peaks={peaks} />
          {hasTracks && <Mixer />}
        </Content>
      </ScrollView>
      <ControlPanel />
    </Screen>
  );
}

const Content = styled(Column)`
  padding: 0 ${SCREEN_MARGIN}px 8px;
`;
