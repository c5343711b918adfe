import styled from 'styled-components/native';
import { Text } from '../theme/primitives';
import { getTint, type ColorName, type Theme } from '../theme/themes';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from '../theme/tokens';
import { DEFAULT_ICON_SIZE, Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LARGE_BUTTON_HEIGHT = 52;

interface VariantColors {
  content: ColorName;
  outline?: ColorName;
  getBackground?(theme: Theme): string;
}

const VARIANTS = {
  /** The one filled action of a screen. */
  primary: {
    content: 'onAccent',
    outline: 'accent',
    getBackground: theme => theme.colors.accent,
  },
  outlined: { content: 'textPrimary', outline: 'accent' },
  neutral: { content: 'textPrimary', outline: 'border' },
  /** A `neutral` or `plain` button that is switched on. */
  selected: {
    content: 'accent',
    outline: 'accent',
    getBackground: theme => getTint(theme, 'accent'),
  },
  danger: { content: 'danger', outline: 'danger' },
  plain: { content: 'textPrimary' },
  link: { content: 'accent' },
} satisfies Record<string, VariantColors>;

/** A button without visible text must have an accessibility label. */
type ButtonContent =
  | { label: string; icon?: IconName; 'aria-label'?: string }
  | { label?: undefined; icon: IconName; 'aria-label': string };

export type ButtonProps = Omit<TouchableProps, 'children'> &
  ButtonContent & {
    variant?: keyof typeof VARIANTS;
    isLarge?: boolean;
    iconColor?: ColorName;
    iconSize?: number;
    trailingIcon?: IconName;
  };

export function Button({
  label,
  icon,
  variant = 'outlined',
  isLarge = false,
  iconColor,
  iconSize,
  trailingIcon,
  ...touchableProps
}: ButtonProps) {
  const colors = VARIANTS[variant];
  return (
    <Frame
      aria-label={label}
      {...touchableProps}
      $colors={colors}
      $isLarge={isLarge}
      $hasLabel={label !== undefined}
    >
      {icon && (
        <Icon name={icon} color={iconColor ?? colors.content} size={iconSize} />
      )}
      {label !== undefined && (
        <Label
          $color={colors.content}
          $weight={variant === 'primary' ? 'semibold' : 'medium'}
          $align="center"
        >
          {label}
        </Label>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} color={colors.content} size={18} />
      )}
    </Frame>
  );
}

/** Shares its row equally with its siblings. */
export const FillButton = styled(Button)`
  flex: 1;
  padding: 0;
`;

/** Ends a row with its icon, not its wider touch area, aligned to the row's edge. */
export const TrailingIconButton = styled(Button)`
  margin-right: ${(DEFAULT_ICON_SIZE - MIN_TOUCH_SIZE) / 2}px;
`;

const Frame = styled(Touchable)<{
  $colors: VariantColors;
  $isLarge: boolean;
  $hasLabel: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${({ $isLarge }) =>
    $isLarge ? LARGE_BUTTON_HEIGHT : MIN_TOUCH_SIZE}px;
  padding: 0 ${({ $hasLabel }) => ($hasLabel ? 12 : 0)}px;
  border-width: ${OUTLINE_WIDTH}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme, $colors }) =>
    $colors.outline ? theme.colors[$colors.outline] : 'transparent'};
  background-color: ${({ theme, $colors }) =>
    $colors.getBackground?.(theme) ?? 'transparent'};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
