import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Notice } from '../../../components/Notice';
import { getSelectionError } from '../../../domain/loops';
import { BOUNDARY_NAMES, RANGE_BOUNDARIES } from '../../../domain/selection';
import { useProjectStore } from '../../../state/StoresContext';
import { useLoopActions } from '../../../state/useLoops';
import { useOpenProject } from '../../../state/useOpenProject';
import { Caption, Column, Row } from '../../../theme/primitives';
import { Chip } from '../Chip';
import { LoopChips } from './LoopChips';

/** The buttons that mark A and B, followed by one chip for each saved loop. */
export function LoopBar() {
  const hasBeats = useProjectStore(state => state.chordEvents.length > 0);
  const hasLoops = useProjectStore(state => state.loops.length > 0);
  const hasSelection = useOpenProject(project => project.selection !== null);
  const editProject = useProjectStore(state => state.editProject);
  const snapToBeats = useOpenProject(project => project.snapToBeats);
  const errorMessage = useOpenProject(getSelectionError);
  const { setBoundaryAtPlayhead } = useLoopActions();

  return (
    <Column $gap={8}>
      <ChipRow $gap={4}>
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
        {hasSelection && <SaveChip label={hasLoops ? 'Save' : 'Save loop'} />}
        {hasLoops && <LoopChips />}
        {!hasSelection && !hasLoops && <Hint>Tap A, then B, to loop</Hint>}
      </ChipRow>
      {errorMessage !== null && (
        <Notice message={errorMessage} detail="Move A and B further apart." />
      )}
    </Column>
  );
}

function SaveChip({ label }: { label: string }) {
  const navigation = useNavigation();
  const { saveSelection } = useLoopActions();

  function saveLoop() {
    if (!saveSelection()) {
      // The sheet names the rule that the selection breaks.
      navigation.navigate('Loops');
    }
  }

  return (
    <Chip
      isSelected
      icon="plus"
      label={label}
      aria-label="Save loop"
      onPress={saveLoop}
    />
  );
}

/** The margin takes the space below the chips' frames out of the layout. */
const ChipRow = styled(Row)`
  margin-bottom: -4px;
`;

const Hint = styled(Caption)`
  flex: 1;
  margin-left: 8px;
`;
