import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { clampSpeed, MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../domain/speed';
import { formatSpeed } from '../format/numbers';
import { NumericText, Row, SectionLabel } from '../theme/primitives';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

interface SpeedSliderProps {
  speed: number;
  /** Whether `speed` is a loop's override of the project's speed. */
  isOverride: boolean;
  onChange(speed: number): void;
}

export function SpeedSlider({ speed, isOverride, onChange }: SpeedSliderProps) {
  const { colors } = useTheme();
  const label = isOverride ? 'Loop speed' : 'Speed';
  return (
    <Row $gap={12}>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: formatSpeed(speed) }}
        style={styles.slider}
        minimumValue={MIN_SPEED}
        maximumValue={MAX_SPEED}
        step={SPEED_STEP}
        value={speed}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.textPrimary}
        onValueChange={value => onChange(clampSpeed(value))}
      />
      <NumericText
        $weight="semibold"
        $color={isOverride ? 'warning' : 'textPrimary'}
      >
        {formatSpeed(speed)}
      </NumericText>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
