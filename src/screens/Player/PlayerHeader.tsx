import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { HeaderBar } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { useOpenProject } from '../../state/useOpenProject';
import { Row, Text } from '../../theme/primitives';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { KeySummary } from '../Chords/KeySummary';

export function PlayerHeader() {
  const navigation = useNavigation();
  const title = useOpenProject(project => project.title);
  return (
    <HeaderBar>
      <TitleButton
        accessibilityHint="Renames the project"
        onPress={() => navigation.navigate('Rename')}
      >
        <Row $gap={8}>
          <Title $size="heading" $weight="medium" numberOfLines={1}>
            {title}
          </Title>
          <Icon name="pencil-outline" color="textSecondary" size={16} />
        </Row>
        <KeySummary />
      </TitleButton>
      <Button
        variant="plain"
        icon="dots-horizontal"
        iconSize={26}
        aria-label="Project menu"
        onPress={() => navigation.navigate('ProjectMenu')}
      />
    </HeaderBar>
  );
}

const TitleButton = styled(Touchable)`
  flex: 1;
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const Title = styled(Text)`
  flex-shrink: 1;
`;
