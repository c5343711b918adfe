import { range } from 'es-toolkit';
import { OptionGrid } from '../../../components/OptionGrid';
import { Sheet } from '../../../components/Sheet';
import { getChordDisplay, MAX_CAPO_FRET } from '../../../music/chordDisplay';
import { useProjectStore } from '../../../state/StoresContext';
import { useOpenProject } from '../../../state/useOpenProject';
import { Text } from '../../../theme/primitives';

const FRET_OPTIONS = range(MAX_CAPO_FRET + 1).map(fret => ({
  value: fret,
  label: fret === 0 ? 'Off' : String(fret),
}));

export function CapoSheet() {
  const editProject = useProjectStore(state => state.editProject);
  const fret = useOpenProject(project => project.capo);
  const { displayKey, shapeKey } = useOpenProject(getChordDisplay);

  return (
    <Sheet title="Capo" subtitle="Changes the shapes you read, not the sound">
      <OptionGrid
        label="Fret"
        options={FRET_OPTIONS}
        columnCount={6}
        value={fret}
        onChange={capo => editProject({ capo })}
      />
      {displayKey !== null && (
        <Text $color="textSecondary">
          Play {shapeKey} shapes to sound in {displayKey}.
        </Text>
      )}
    </Sheet>
  );
}
