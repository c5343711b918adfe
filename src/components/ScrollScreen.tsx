import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Screen } from '../theme/primitives';
import { SCREEN_MARGIN } from '../theme/tokens';
import { ScreenHeader } from './ScreenHeader';

/** A screen with a fixed header above scrolling sections. */
export function ScrollScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollView>
        <Content style={{ marginBottom: insets.bottom }}>{children}</Content>
      </ScrollView>
    </Screen>
  );
}

const Content = styled.View`
  gap: 24px;
  padding: 8px ${SCREEN_MARGIN}px 24px;
`;
