import { range } from 'es-toolkit';
import { OptionGrid } from '../../../components/OptionGrid';
import { CHORD_QUALITIES } from '../../../domain/chords';
import { PITCH_CLASS_COUNT } from '../../../music/keys';
import { spellChord, type UnspelledChord } from '../../../music/spelling';

const QUALITY_OPTIONS = CHORD_QUALITIES.map(quality => ({
  value: quality,
  label: quality === 'N' ? 'none' : quality,
}));

interface ChordPickerProps {
  chord: UnspelledChord;
  spellingKey: string | null;
  onChange(chord: UnspelledChord): void;
}

export function ChordPicker({
  chord,
  spellingKey,
  onChange,
}: ChordPickerProps) {
  const hasNotes = chord.quality !== 'N';
  const noteOptions = range(PITCH_CLASS_COUNT).map(rootPitchClass => ({
    value: rootPitchClass,
    label: spellChord(
      { rootPitchClass, quality: 'maj', bassPitchClass: null },
      spellingKey,
    ).root,
  }));

  function selectNotes(rootPitchClass: number, bassPitchClass: number) {
    onChange({
      rootPitchClass,
      quality: hasNotes ? chord.quality : 'maj',
      bassPitchClass: bassPitchClass === rootPitchClass ? null : bassPitchClass,
    });
  }

  return (
    <>
      <OptionGrid
        label="Root"
        options={noteOptions}
        columnCount={6}
        value={hasNotes ? chord.rootPitchClass : null}
        onChange={root => selectNotes(root, root)}
      />
      <OptionGrid
        label="Type"
        options={QUALITY_OPTIONS}
        columnCount={5}
        value={chord.quality}
        onChange={quality => onChange({ ...chord, quality })}
      />
      <OptionGrid
        label="Bass note"
        options={noteOptions}
        columnCount={6}
        value={hasNotes ? chord.bassPitchClass ?? chord.rootPitchClass : null}
        onChange={bass => selectNotes(chord.rootPitchClass, bass)}
      />
    </>
  );
}
