import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { CHORD_MODE_OPTIONS } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getChordDisplay } from '../../music/chordDisplay';
import { formatShortKey } from '../../music/keys';
import { useProjectStore } from '../../state/StoresContext';
import { useOpenProject } from '../../state/useOpenProject';
import { Fill, Row } from '../../theme/primitives';
import { ChordModeButton } from './ChordModeButton';

/** The width, at normal text size, that the row needs for the Names and Numbers labels. */
const MIN_FULL_WIDTH = 375;

/** The key, capo and names-or-numbers buttons. */
export function ChordControls() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const editProject = useProjectStore(state => state.editProject);
  const { displayKey } = useOpenProject(getChordDisplay);
  const capo = useOpenProject(project => project.capo);
  const chordMode = useOpenProject(project => project.chordMode);

  return (
    <Row $gap={8}>
      <Fill>
        <Button
          variant="neutral"
          label={
            displayKey === null
              ? 'Set key'
              : `Key ${formatShortKey(displayKey)}`
          }
          onPress={() => navigation.navigate('KeySelector')}
        />
      </Fill>
      <Button
        variant={capo > 0 ? 'selected' : 'neutral'}
        label={`Capo ${capo}`}
        onPress={() => navigation.navigate('Capo')}
      />
      {width / fontScale >= MIN_FULL_WIDTH ? (
        <SegmentedControl
          aria-label="Chord display"
          options={CHORD_MODE_OPTIONS}
          value={chordMode}
          onChange={mode => editProject({ chordMode: mode })}
        />
      ) : (
        <ChordModeButton />
      )}
    </Row>
  );
}
