import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';

/** Switches between chord names and Roman numerals. */
export function ChordModeButton() {
  const editProject = useProjectStore(state => state.editProject);
  const showsNumerals = useOpenProject(
    project => project.chordMode === 'numbers',
  );

  return (
    <CompactButton
      role="switch"
      aria-checked={showsNumerals}
      aria-label="Show chords as numbers"
      label="I–V"
      variant={showsNumerals ? 'selected' : 'neutral'}
      onPress={() =>
        editProject({ chordMode: showsNumerals ? 'names' : 'numbers' })
      }
    />
  );
}

const CompactButton = styled(Button)`
  padding: 0 4px;
`;
