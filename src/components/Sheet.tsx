import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { Caption, Column, Fill, Row, Text } from '../theme/primitives';
import { RADII, SCREEN_MARGIN } from '../theme/tokens';
import { Button } from './Button';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a scroll view itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The backdrop and panel of a `transparentModal` screen. Closing it navigates back. */
export function Sheet({
  title,
  subtitle,
  footer,
  isScrollable = true,
  children,
}: SheetProps) {
  const closeSheet = useCloseScreen();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetY = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isClosing =
        !canceled &&
        (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY);
      offsetY.set(withTiming(isClosing ? windowHeight : 0, SLIDE_TIMING));
      if (isClosing) {
        scheduleOnRN(closeSheet);
      }
    },
  });

  return (
    <Container behavior="padding" style={{ paddingTop: insets.top + 8 }}>
      <Backdrop aria-hidden focusable={false} onPress={closeSheet} />
      <Animated.View testID="sheet-panel" style={[styles.slider, slideStyle]}>
        <Panel
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={{ paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) }}
        >
          <GestureDetector gesture={dragGesture}>
            <Header>
              <DragHandle />
              <Row>
                <Fill>
                  <Text
                    role="heading"
                    $size="title"
                    $weight="medium"
                    numberOfLines={2}
                  >
                    {title}
                  </Text>
                  {subtitle !== undefined && <Caption>{subtitle}</Caption>}
                </Fill>
                <Button
                  variant="plain"
                  icon="close"
                  iconColor="textSecondary"
                  iconSize={26}
                  aria-label="Close"
                  onPress={closeSheet}
                />
              </Row>
            </Header>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              ref={scrollViewRef}
              persistentScrollbar
              onContentSizeChange={() =>
                scrollViewRef.current?.flashScrollIndicators()
              }
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              <Content $gap={12}>{children}</Content>
            </ScrollView>
          ) : (
            children
          )}
          {footer ? (
            <Footer testID="sheet-footer" $gap={12}>
              {footer}
            </Footer>
          ) : null}
        </Panel>
      </Animated.View>
    </Container>
  );
}

const styles = StyleSheet.create({ slider: { flexShrink: 1 } });

const Container = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: flex-end;
  overflow: hidden;
`;

const Backdrop = styled.Pressable`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

const Header = styled.View`
  gap: 12px;
  padding: 8px 8px 12px ${SCREEN_MARGIN}px;
`;

const DragHandle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.border};
`;

const Content = styled(Column)`
  padding: 0 ${SCREEN_MARGIN}px;
`;

const Footer = styled(Column)`
  padding: 12px ${SCREEN_MARGIN}px 0;
`;
