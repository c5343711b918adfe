import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Notice } from '../../../components/Notice';
import { getSelectionError } from '../../../domain/loops';
import { BOUNDARY_NAMES, RANGE_BOUNDARIES } from '../../../domain/selection';
import { useProjectStore } from '../../../state/StoresContext';
import { useLoopActions } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, Column, Row } from '../../../theme/primitives';
import { SCREEN_MARGIN } from '../../../theme/tokens';
import { Chip } from '../Chip';

/** The buttons that mark A and B, followed by one chip for each saved loop. */
export function LoopBar() {
  const hasBeats = useProjectStore(state => state.chordEvents.length > 0);
  const editProject = useProjectStore(state => state.editProject);
  const snapToBeats = useOpenProject(project => project.snapToBeats);
  const errorMessage = useOpenProject(getSelectionError);
  const { setBoundaryAtPlayhead } = useLoopActions();

  return (
    <Column $gap={4}>
      <Row $gap={4}>
        {RANGE_BOUNDARIES.map(boundary => (
          <Chip
            key={boundary}
            isOutlined
            label={BOUNDARY_NAMES[boundary]}
            aria-label={`Set ${BOUNDARY_NAMES[boundary]} at the playhead`}
            onPress={() => setBoundaryAtPlayhead(boundary)}
          />
        ))}
        {hasBeats && (
          <Chip
            isOutlined
            icon={snapToBeats ? 'magnet-on' : 'magnet'}
            role="switch"
            aria-label="Snap to beats"
            aria-checked={snapToBeats}
            isSelected={snapToBeats}
            onPress={() => editProject({ snapToBeats: !snapToBeats })}
          />
        )}
        <LoopChips />
      </Row>
      {errorMessage !== null && (
        <Notice message={errorMessage} detail="Move A and B further apart." />
      )}
    </Column>
  );
}

function LoopChips() {
  const navigation = useNavigation();
  const loops = useProjectStore(state => state.loops);
  const activeLoopId = useOpenProject(project => project.activeLoopId);
  const hasSelection = useOpenProject(project => project.selection !== null);
  const { playLoop, saveSelection } = useLoopActions();

  function saveLoop() {
    if (!saveSelection()) {
      // The sheet names the rule that the selection breaks.
      navigation.navigate('Loops');
    }
  }

  if (loops.length === 0 && !hasSelection) {
    return <Hint numberOfLines={2}>Tap A, then B, to loop</Hint>;
  }

  return (
    <>
      {hasSelection && (
        <Chip
          isSelected
          icon="plus"
          label={loops.length === 0 ? 'Save loop' : 'Save'}
          aria-label="Save loop"
          onPress={saveLoop}
        />
      )}
      <ChipScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ChipRow $gap={4}>
          {loops.map(loop => (
            <Chip
              key={loop.id}
              label={loop.name}
              accessibilityHint="Plays this loop"
              aria-selected={loop.id === activeLoopId}
              isSelected={loop.id === activeLoopId}
              onPress={() => playLoop(loop)}
            />
          ))}
        </ChipRow>
      </ChipScrollView>
    </>
  );
}

const Hint = styled(Caption)`
  flex: 1;
  margin-left: 8px;
`;

const ChipScrollView = styled(ScrollView)`
  margin: 0 -${SCREEN_MARGIN}px 0 4px;
`;

const ChipRow = styled(Row)`
  padding-right: ${SCREEN_MARGIN}px;
`;
