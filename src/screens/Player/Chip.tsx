import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { Row, Text } from '../../theme/primitives';
import { getTint } from '../../theme/themes';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from '../../theme/tokens';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label?: string;
  icon?: IconName;
  isSelected?: boolean;
  isOutlined?: boolean;
}

/** A low button with a full-size touch target. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isOutlined = false,
  ...touchableProps
}: ChipProps) {
  const color = isSelected ? 'accent' : 'textPrimary';
  return (
    <TouchTarget aria-label={label} {...touchableProps}>
      <Frame $gap={4} $isSelected={isSelected} $isOutlined={isOutlined}>
        {icon && <Icon name={icon} color={color} size={18} />}
        {label !== undefined && (
          <Label
            $size="caption"
            $weight="medium"
            $color={color}
            numberOfLines={1}
          >
            {label}
          </Label>
        )}
      </Frame>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  justify-content: center;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;

const Frame = styled(Row)<{ $isSelected: boolean; $isOutlined: boolean }>`
  justify-content: center;
  min-height: 34px;
  padding: 0 8px;
  border-width: ${OUTLINE_WIDTH}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme: { colors }, $isSelected, $isOutlined }) =>
    $isSelected ? colors.accent : colors[$isOutlined ? 'border' : 'panel']};
  background-color: ${({ theme, $isSelected, $isOutlined }) =>
    $isSelected
      ? getTint(theme, 'accent')
      : theme.colors[$isOutlined ? 'background' : 'panel']};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
