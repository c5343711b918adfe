import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { Column, SectionLabel, Text } from '../theme/primitives';
import {
  FONT_FAMILIES,
  FONT_SIZES,
  MIN_TOUCH_SIZE,
  RADII,
} from '../theme/tokens';

export const TextInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.textSecondary,
  selectionColor: theme.colors.accent,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
}))`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 12px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.field};
  color: ${({ theme }) => theme.colors.textPrimary};
  font-family: ${FONT_FAMILIES.regular};
  font-size: ${FONT_SIZES.body}px;
`;

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string;
}

/** A text input with its label above and its error below. */
export function TextField({
  label,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  return (
    <Column $gap={8}>
      <SectionLabel>{label}</SectionLabel>
      <TextInput aria-label={label} {...inputProps} />
      {errorMessage !== undefined && (
        <Text $size="caption" $color="danger" role="alert">
          {errorMessage}
        </Text>
      )}
    </Column>
  );
}
