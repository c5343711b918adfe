import styled from 'styled-components/native';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Text } from '../../theme/primitives';
import { OUTLINE_WIDTH, RADII } from '../../theme/tokens';

interface SourceButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress(): void;
}

export function SourceButton({
  icon,
  label,
  disabled,
  onPress,
}: SourceButtonProps) {
  return (
    <Frame aria-label={label} disabled={disabled} onPress={onPress}>
      <Icon name={icon} color="accent" size={32} />
      <Text $weight="medium" $align="center">
        {label}
      </Text>
    </Frame>
  );
}

export const SourceRow = styled.View`
  flex-direction: row;
  gap: 8px;
`;

const Frame = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 104px;
  padding: 8px;
  border-width: ${OUTLINE_WIDTH}px;
  border-radius: ${RADII.control}px;
  border-color: ${({ theme }) => theme.colors.border};
`;
