import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { useIsNarrow } from '../../components/windowSize';
import { Fill, Row, Text } from '../../theme/primitives';
import { SCREEN_MARGIN } from '../../theme/tokens';

interface LibraryHeaderProps {
  onAdd(): void;
  children: ReactNode;
}

export function LibraryHeader({ onAdd, children }: LibraryHeaderProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();

  return (
    <Panel style={{ paddingTop: insets.top + 8 }}>
      <Row $gap={8}>
        <Logo width={32} />
        <Fill>
          <Text
            role="heading"
            $size={isNarrow ? 'title' : 'display'}
            $weight="light"
            numberOfLines={1}
          >
            Partwise
          </Text>
        </Fill>
        <Button
          variant="neutral"
          icon="cog-outline"
          aria-label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
        <Button
          variant="primary"
          icon="plus"
          iconSize={26}
          aria-label="Add a song"
          onPress={onAdd}
        />
      </Row>
      {children}
    </Panel>
  );
}

const Panel = styled.View`
  gap: 12px;
  padding: 0 ${SCREEN_MARGIN}px 12px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.panel};
`;
