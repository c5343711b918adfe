import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export type IconName = MaterialDesignIconsIconName;

export const DEFAULT_ICON_SIZE = 22;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the accessibility label. */
export function Icon({
  name,
  size = DEFAULT_ICON_SIZE,
  color = 'textPrimary',
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
