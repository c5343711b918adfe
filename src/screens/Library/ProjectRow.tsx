import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Project } from '../../domain/project';
import { formatTime } from '../../format/time';
import { getSongKey } from '../../music/chordDisplay';
import { Caption, Fill, NumericText, Row, Text } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';
import { ProjectThumbnail } from './ProjectThumbnail';
import { useRelativeDate } from './useRelativeDate';
import { useStateBadge } from './useStateBadge';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface ProjectRowProps {
  project: Project;
  onDelete(project: Project): void;
}

export const ProjectRow = memo(function ProjectRowView({
  project,
  onDelete,
}: ProjectRowProps) {
  const navigation = useNavigation();
  const badge = useStateBadge(project);
  const duration = formatTime(project.durationMs);
  const lastOpened = useRelativeDate(project.lastOpenedAt);
  const details = compact([getSongKey(project), lastOpened]).join(' · ');

  function renderDeleteAction(swipeable: SwipeableMethods) {
    return (
      <DeleteAction
        aria-label={`Delete ${project.title}`}
        onPress={() => {
          swipeable.close();
          onDelete(project);
        }}
      >
        <Icon name="trash-can-outline" color="background" />
        <Text $size="caption" $weight="semibold" $color="background">
          Delete
        </Text>
      </DeleteAction>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) =>
        renderDeleteAction(swipeable)
      }
    >
      <Pressable
        role="button"
        aria-label={`${project.title}, ${duration}, ${badge.label}, ${details}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(project)}
        onPress={() => navigation.navigate('Player', { projectId: project.id })}
      >
        {({ pressed }) => (
          <Content $gap={12} $isPressed={pressed}>
            <ProjectThumbnail project={project} />
            <Fill $gap={4}>
              <Row $gap={8}>
                <Fill>
                  <Text $size="heading" $weight="medium" numberOfLines={1}>
                    {project.title}
                  </Text>
                </Fill>
                <NumericText $size="caption" $color="textSecondary">
                  {duration}
                </NumericText>
              </Row>
              <DetailRow>
                <Badge {...badge} />
                <Caption>{details}</Caption>
              </DetailRow>
            </Fill>
          </Content>
        )}
      </Pressable>
    </Swipeable>
  );
});

const Content = styled(Row)<{ $isPressed: boolean }>`
  padding: 12px ${SCREEN_MARGIN}px;
  background-color: ${({ theme, $isPressed }) =>
    $isPressed ? theme.colors.field : theme.colors.background};
`;

const DetailRow = styled(Row)`
  flex-wrap: wrap;
  column-gap: 8px;
  row-gap: 4px;
`;

const DeleteAction = styled(Touchable)`
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 88px;
  background-color: ${({ theme }) => theme.colors.danger};
`;
