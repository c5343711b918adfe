import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Caption, Fill, Row, Text } from '../theme/primitives';
import { Button } from './Button';

/** A back button followed by `children`, below the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Frame style={{ marginTop: insets.top }}>
      <Button
        variant="plain"
        icon="chevron-left"
        iconSize={32}
        aria-label="Back"
        onPress={() => navigation.goBack()}
      />
      {children}
    </Frame>
  );
}

export function ScreenHeader({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}) {
  return (
    <HeaderBar>
      <Fill>
        <Text role="heading" $size="heading" $weight="medium" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Caption numberOfLines={1}>{subtitle}</Caption>
        )}
      </Fill>
    </HeaderBar>
  );
}

const Frame = styled(Row)`
  min-height: 56px;
  padding: 0 4px;
`;
