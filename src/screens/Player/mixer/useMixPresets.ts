import type { IconName } from '../../../components/Icon';
import {
  areVocalsRemoved,
  getRemoveVocalsChanges,
  getResetMixChanges,
  getRestoreVocalsChanges,
  isDefaultMix,
} from '../../../domain/mix';
import { useProjectStore } from '../../../state/StoresContext';

interface MixPreset {
  id: string;
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

/** Returns the one-tap mixes, which both the mixer and the project menu offer. */
export function useMixPresets(): MixPreset[] {
  const tracks = useProjectStore(state => state.tracks);
  const editTracks = useProjectStore(state => state.editTracks);
  const isRemoved = areVocalsRemoved(tracks);
  const getVocalsChanges = isRemoved
    ? getRestoreVocalsChanges
    : getRemoveVocalsChanges;

  return [
    {
      id: 'vocals',
      label: isRemoved ? 'Restore vocals' : 'Remove vocals',
      icon: isRemoved ? 'microphone-variant' : 'microphone-variant-off',
      disabled: false,
      onPress: () => editTracks(getVocalsChanges(tracks)),
    },
    {
      id: 'reset',
      label: 'Reset mix',
      icon: 'restore',
      disabled: isDefaultMix(tracks),
      onPress: () => editTracks(getResetMixChanges(tracks)),
    },
  ];
}
