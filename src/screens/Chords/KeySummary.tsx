import { useMemo } from 'react';
import { getTempoBpm } from '../../music/beats';
import { getSongKey } from '../../music/chordDisplay';
import { formatShortKey, transposeKey } from '../../music/keys';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Text } from '../../theme/primitives';

/** The original key, the key that is heard and the tempo: "Key G → A · 96 BPM". */
export function KeySummary() {
  const songKey = useOpenProject(getSongKey);
  const pitchSemitones = useOpenProject(project => project.pitchSemitones);
  const isAnalyzed = useOpenProject(project => project.analyzedAt !== null);
  const chordEvents = useProjectStore(state => state.chordEvents);
  const tempoBpm = useMemo(() => getTempoBpm(chordEvents), [chordEvents]);

  if (!isAnalyzed) {
    return <Caption numberOfLines={1}>Key not detected yet</Caption>;
  }
  return (
    <Caption numberOfLines={1}>
      {songKey === null ? 'No key found' : `Key ${formatShortKey(songKey)}`}
      {songKey !== null && pitchSemitones !== 0 && (
        <>
          {' → '}
          <Text $size="caption" $weight="semibold" $color="accent">
            {formatShortKey(transposeKey(songKey, pitchSemitones))}
          </Text>
        </>
      )}
      {tempoBpm !== null && ` · ${tempoBpm} BPM`}
    </Caption>
  );
}
