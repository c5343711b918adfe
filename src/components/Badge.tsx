import styled from 'styled-components/native';
import { NumericText, Row } from '../theme/primitives';
import { getTint, type ColorName } from '../theme/themes';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps) {
  return (
    <Frame $gap={4} $color={color}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <NumericText $size="small" $weight="semibold" $color={color}>
        {label}
      </NumericText>
    </Frame>
  );
}

const Frame = styled(Row)<{ $color: ColorName }>`
  padding: 3px 6px;
  border-radius: ${RADII.badge}px;
  background-color: ${({ theme, $color }) => getTint(theme, $color)};
`;
