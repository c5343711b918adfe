import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { CHORD_MODE_OPTIONS } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsNarrow } from '../../components/windowSize';
import { getChordDisplay } from '../../music/chordDisplay';
import { formatShortKey } from '../../music/keys';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Row } from '../../theme/primitives';
import { ChordModeButton } from './ChordModeButton';

/** The key, capo and names-or-numbers buttons. */
export function ChordControls() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const editProject = useProjectStore(state => state.editProject);
  const { displayKey } = useOpenProject(getChordDisplay);
  const capo = useOpenProject(project => project.capo);
  const chordMode = useOpenProject(project => project.chordMode);

  return (
    <Row $gap={8}>
      <KeyButton
        variant="neutral"
        trailingIcon="chevron-down"
        label={
          displayKey === null ? 'Set key' : `Key ${formatShortKey(displayKey)}`
        }
        onPress={() => navigation.navigate('KeySelector')}
      />
      <Button
        variant={capo > 0 ? 'selected' : 'neutral'}
        label={`Capo ${capo}`}
        onPress={() => navigation.navigate('Capo')}
      />
      {isNarrow ? (
        <ChordModeButton />
      ) : (
        <SegmentedControl
          aria-label="Chord display"
          options={CHORD_MODE_OPTIONS}
          value={chordMode}
          onChange={mode => editProject({ chordMode: mode })}
        />
      )}
    </Row>
  );
}

const KeyButton = styled(Button)`
  flex: 1;
  gap: 2px;
  padding: 0 0 0 4px;
`;
