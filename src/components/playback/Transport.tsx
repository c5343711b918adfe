import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { getSelectionError } from '../../domain/loops';
import { usePlaybackStore } from '../../state/StoresContext';
import { useLoopActions } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Row } from '../../theme/primitives';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const PLAY_BUTTON_SIZE = 58;

/** Click, back 5 s, play or pause, loop, and the speed trainer. */
export function Transport() {
  const navigation = useNavigation();
  const skipBack = usePlaybackStore(state => state.skipBack);
  const isTraining = usePlaybackStore(
    state => state.trainerRepeatCount !== null,
  );
  const isMetronomeOn = useOpenProject(
    project => project.clickEnabled || project.countInMode !== 'off',
  );
  const loopEnabled = useOpenProject(project => project.loopEnabled);
  const isSelectionInvalid = useOpenProject(getSelectionError) !== null;
  const { toggleLoop } = useLoopActions();

  return (
    <Frame>
      <ModeButton
        icon="metronome"
        aria-label={`Metronome, ${isMetronomeOn ? 'on' : 'off'}`}
        isOn={isMetronomeOn}
        onPress={() => navigation.navigate('Metronome')}
      />
      <Button
        variant="plain"
        icon="rewind-5"
        iconSize={30}
        aria-label="Back 5 seconds"
        onPress={() => skipBack()}
      />
      <PlayButton />
      <ModeButton
        icon="repeat"
        role="switch"
        aria-label="Loop"
        aria-checked={loopEnabled}
        isOn={loopEnabled}
        disabled={isSelectionInvalid}
        onPress={toggleLoop}
      />
      <ModeButton
        icon="trending-up"
        aria-label={`Speed trainer, ${isTraining ? 'on' : 'off'}`}
        isOn={isTraining}
        onPress={() => navigation.navigate('SpeedTrainer')}
      />
    </Frame>
  );
}

function ModeButton({ isOn, ...buttonProps }: ButtonProps & { isOn: boolean }) {
  return (
    <Button
      {...buttonProps}
      variant={isOn ? 'selected' : 'plain'}
      iconSize={26}
    />
  );
}

function PlayButton() {
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const isCountingIn = usePlaybackStore(state => state.isCountingIn);
  const togglePlayback = usePlaybackStore(state =>
    isPlaying ? state.pause : state.play,
  );
  const playingIcon = isCountingIn ? 'metronome-tick' : 'pause';

  return (
    <PlayFrame
      aria-label={isPlaying ? 'Pause' : 'Play'}
      onPress={() => togglePlayback()}
    >
      <Icon
        name={isPlaying ? playingIcon : 'play'}
        color="onAccent"
        size={34}
      />
    </PlayFrame>
  );
}

const Frame = styled(Row)`
  justify-content: space-around;
  margin: 0 -4px;
`;

const PlayFrame = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${PLAY_BUTTON_SIZE}px;
  height: ${PLAY_BUTTON_SIZE}px;
  border-radius: ${PLAY_BUTTON_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
