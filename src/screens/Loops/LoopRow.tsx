import { useNavigation } from '@react-navigation/native';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { LoopSegment } from '../../domain/loops';
import { formatSpeed } from '../../format/numbers';
import { formatTimeRange } from '../../format/time';
import { useProjectStore } from '../../state/StoresContext';
import { useLoopActions } from '../../state/useLoops';
import { useOpenProject } from '../../state/useOpenProject';
import { Caption, Divider, Fill, Row, Text } from '../../theme/primitives';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/tokens';

export const LOOP_ROW_HEIGHT = 64;

export function LoopRow({ loop, index }: { loop: LoopSegment; index: number }) {
  const navigation = useNavigation();
  const isLast = useProjectStore(state => index === state.loops.length - 1);
  const isActive = useOpenProject(project => project.activeLoopId === loop.id);
  const { playLoop, moveLoop } = useLoopActions();
  const moveActions = [
    ...(index === 0 ? [] : [{ name: 'moveUp', label: 'Move up' }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
  ];

  return (
    <Frame>
      <Content>
        <Sortable.Handle>
          <DragHandle testID={`drag-handle-${index}`}>
            <Icon name="drag-horizontal-variant" color="textSecondary" />
          </DragHandle>
        </Sortable.Handle>
        <PlayButton
          aria-label={`${loop.name}, ${formatTimeRange(loop)}`}
          aria-selected={isActive}
          accessibilityHint="Plays this loop"
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            moveLoop(
              index,
              index + (nativeEvent.actionName === 'moveUp' ? -1 : 1),
            )
          }
          onPress={() => playLoop(loop)}
        >
          <Fill>
            <Row $gap={8}>
              <Name
                $weight="medium"
                $color={isActive ? 'accent' : 'textPrimary'}
                numberOfLines={1}
              >
                {loop.name}
              </Name>
              {isActive && <Icon name="repeat" color="accent" size={18} />}
            </Row>
            <Caption>{formatTimeRange(loop)}</Caption>
          </Fill>
          {loop.speedOverride !== null && (
            <Badge color="warning" label={formatSpeed(loop.speedOverride)} />
          )}
        </PlayButton>
        <Button
          variant="plain"
          icon="pencil-outline"
          iconColor="textSecondary"
          aria-label={`Edit ${loop.name}`}
          onPress={() => navigation.navigate('LoopEditor', { loopId: loop.id })}
        />
      </Content>
      <InsetDivider />
    </Frame>
  );
}

const Frame = styled.View`
  background-color: ${({ theme }) => theme.colors.panel};
`;

const Content = styled(Row)`
  padding: 0 8px 0 4px;
`;

const DragHandle = styled.View`
  align-items: center;
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
  height: ${LOOP_ROW_HEIGHT}px;
`;

const PlayButton = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${LOOP_ROW_HEIGHT}px;
  padding: 4px;
`;

const Name = styled(Text)`
  flex-shrink: 1;
`;

const InsetDivider = styled(Divider)`
  margin: 0 ${SCREEN_MARGIN}px;
`;
