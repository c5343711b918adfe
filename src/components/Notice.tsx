import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import { Caption, Column, Fill, Row, Text } from '../theme/primitives';
import { RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

const ICON_NAMES = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  accent: 'information-outline',
} satisfies Record<string, IconName>;

type NoticeColor = keyof typeof ICON_NAMES;

interface NoticeProps {
  message: string;
  detail?: string;
  /** `accent` marks standing advice, which screen readers do not announce. */
  color?: NoticeColor;
  icon?: IconName;
  /** The buttons that resolve the notice. */
  children?: ReactNode;
}

/** A result or an error, shown in place in a bordered box. */
export function Notice({
  message,
  detail,
  color = 'danger',
  icon,
  children,
}: NoticeProps) {
  // iOS has no live regions.
  useEffect(() => {
    if (color !== 'accent') {
      AccessibilityInfo.announceForAccessibility(
        detail === undefined ? message : `${message}. ${detail}`,
      );
    }
  }, [color, message, detail]);

  return (
    <Frame $gap={12} $color={color}>
      <Row $gap={12} role="alert" accessible>
        <Icon name={icon ?? ICON_NAMES[color]} color={color} />
        <Fill $gap={2}>
          <Text $weight="medium">{message}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </Fill>
      </Row>
      {children}
    </Frame>
  );
}

const Frame = styled(Column)<{ $color: NoticeColor }>`
  padding: 12px;
  border-width: 1px;
  border-radius: ${RADII.card}px;
  border-color: ${({ theme, $color }) => theme.colors[$color]};
`;
