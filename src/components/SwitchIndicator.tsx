import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import styled from 'styled-components/native';
import { LIGHT_THEME } from '../theme/themes';

const THUMB_TRAVEL = 18;

/** Draws a switch's state. The control that contains it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 120 }) },
    ],
  }));

  return (
    <Track $isOn={isOn}>
      <Animated.View style={thumbStyle}>
        <Thumb />
      </Animated.View>
    </Track>
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  flex-direction: row;
  width: 46px;
  padding: 3px;
  border-radius: 14px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.accent : theme.colors.inactive};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${LIGHT_THEME.colors.background};
`;
