import { useState } from 'react';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import type { ChordCorrection } from '../../../domain/chords';
import { formatTime } from '../../../format/time';
import { findChordSpan } from '../../../music/beats';
import { getChordDisplay, getSongKey } from '../../../music/chordDisplay';
import { formatChordName } from '../../../music/chordSymbols';
import {
  addCorrection,
  clearCorrections,
  getBeatRange,
} from '../../../music/corrections';
import {
  getPitchClasses,
  spellChord,
  transposeChord,
} from '../../../music/spelling';
import type { ScreenProps } from '../../../navigation/routes';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useProjectStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { Fill, Row } from '../../../theme/primitives';
import { useChart } from '../useChart';
import { ChordPicker } from './ChordPicker';

/** Corrects a chord. The user picks it as displayed; it is stored in the song's own key. */
export function ChordEditorSheet({ route }: ScreenProps<'ChordEditor'>) {
  const { beatIndex } = route.params;
  const closeScreen = useCloseScreen();
  const project = useOpenProject(openProject => openProject);
  const corrections = useProjectStore(state => state.corrections);
  const setCorrections = useProjectStore(state => state.setCorrections);
  // A new analysis can finish while the sheet is open, and `beatIndex` refers to these beats.
  const [beats] = useState(useChart());
  const beat = beats[beatIndex];
  const display = getChordDisplay(project);

  const [draft, setDraft] = useState(() =>
    getPitchClasses(beat, display.semitones),
  );
  const [isWholeChord, setIsWholeChord] = useState(true);
  const chord = spellChord(draft, display.shapeKey);

  const { startIndex, endIndex } = findChordSpan(beats, beatIndex);
  const beatCount = endIndex - startIndex;
  const range = isWholeChord
    ? getBeatRange(beats, startIndex, endIndex, project.durationMs)
    : getBeatRange(beats, beatIndex, beatIndex + 1, project.durationMs);

  function saveAndClose(nextCorrections: ChordCorrection[]) {
    setCorrections(nextCorrections);
    closeScreen();
  }

  function saveCorrection() {
    const storedChord = transposeChord(
      chord,
      -display.semitones,
      getSongKey(project),
    );
    saveAndClose(
      addCorrection(corrections, {
        projectId: project.id,
        ...range,
        ...storedChord,
      }),
    );
  }

  return (
    <Sheet
      title="Correct chord"
      subtitle={`Beat ${beat.beatInBar} at ${formatTime(beat.timeMs)}`}
      footer={
        <Row $gap={8}>
          {beat.isCorrected && (
            <Button
              variant="neutral"
              isLarge
              icon="restore"
              label="Restore"
              onPress={() => saveAndClose(clearCorrections(corrections, range))}
            />
          )}
          <Fill>
            <Button
              variant="primary"
              isLarge
              icon="check"
              label={
                chord.quality === 'N'
                  ? 'Set no chord'
                  : `Set ${formatChordName(chord)}`
              }
              onPress={saveCorrection}
            />
          </Fill>
        </Row>
      }
    >
      {beatCount > 1 && (
        <SegmentedControl
          aria-label="Beats to correct"
          options={[
            { value: true, label: `All ${beatCount} beats` },
            { value: false, label: 'This beat' },
          ]}
          value={isWholeChord}
          onChange={setIsWholeChord}
        />
      )}
      <ChordPicker
        chord={draft}
        spellingKey={display.shapeKey}
        onChange={setDraft}
      />
    </Sheet>
  );
}
