import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '../../../format/time';
import { usePlaybackStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { getAdjustableProps } from '../adjustableProps';

const SEEK_STEP_MS = 5000;

/** Presents the waveform to screen readers as an adjustable position. */
export function SeekArea({ children }: { children: ReactNode }) {
  const durationText = useOpenProject(project =>
    formatTime(project.durationMs),
  );
  const positionText = usePlaybackStore(state => formatTime(state.positionMs));
  const seekTo = usePlaybackStore(state => state.seekTo);
  const getPositionMs = usePlaybackStore(state => state.getPositionMs);
  return (
    <View
      {...getAdjustableProps(
        'Position',
        `${positionText} of ${durationText}`,
        direction => seekTo(getPositionMs() + direction * SEEK_STEP_MS),
      )}
    >
      {children}
    </View>
  );
}
