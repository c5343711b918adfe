import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { Caption, Fill, Row, Text } from '../theme/primitives';
import { SCREEN_MARGIN } from '../theme/tokens';
import { Button } from './Button';

const BAR_PADDING = 4;

/** A back button followed by `children`, below the status bar. */
export function HeaderBar({ children }: { children: ReactNode }) {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  return (
    <Frame style={{ marginTop: insets.top }}>
      <Button
        variant="plain"
        icon="chevron-left"
        iconSize={32}
        aria-label="Back"
        onPress={closeScreen}
      />
      {children}
    </Frame>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps) {
  return (
    <HeaderBar>
      <Fill>
        <Text role="heading" $size="heading" $weight="medium" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </Fill>
      {children || <EndMargin />}
    </HeaderBar>
  );
}

const Frame = styled(Row)`
  min-height: 56px;
  padding: ${BAR_PADDING}px;
`;

const EndMargin = styled.View`
  width: ${SCREEN_MARGIN - BAR_PADDING}px;
`;
