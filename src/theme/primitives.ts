import styled from 'styled-components/native';
import type { ColorName } from './themes';
import { FONT_FAMILIES, FONT_SIZES, RADII } from './tokens';

interface TextStyleProps {
  $size?: keyof typeof FONT_SIZES;
  $weight?: keyof typeof FONT_FAMILIES;
  $color?: ColorName;
  $align?: 'left' | 'center' | 'right';
}

export const Text = styled.Text<TextStyleProps>`
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  font-family: ${({ $weight = 'regular' }) => FONT_FAMILIES[$weight]};
  font-size: ${({ $size = 'body' }) => FONT_SIZES[$size]}px;
  text-align: ${({ $align = 'left' }) => $align};
`;

/** For times and values, whose width must not change as they count. */
export const NumericText = styled(Text)`
  font-variant: tabular-nums;
`;

/** A dim second line. */
export const Caption = styled(Text).attrs({
  $size: 'caption',
  $color: 'textSecondary',
})``;

/** The small capitals above a group of controls. */
export const SectionLabel = styled(Text).attrs({
  $size: 'small',
  $weight: 'semibold',
  $color: 'textSecondary',
})`
  letter-spacing: 0.8px;
  text-transform: uppercase;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** Takes the free space of its row or column. */
export const Fill = styled(Column)`
  flex: 1;
`;

export const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

export const Card = styled(Column)`
  padding: 16px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.border};
`;
