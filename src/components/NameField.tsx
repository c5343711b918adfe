import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from './TextField';

interface NameFieldProps
  extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  name: string;
  maxLength: number;
  /** Receives the trimmed text after each edit, or the initial name while the text is blank. */
  onChange(name: string): void;
}

/** Applies a name as it is typed, so closing the screen loses nothing. */
export function NameField({
  label,
  name,
  onChange,
  ...inputProps
}: NameFieldProps) {
  const [initialName] = useState(name);
  const [text, setText] = useState(name);

  function changeText(newText: string) {
    setText(newText);
    onChange(newText.trim() || initialName);
  }

  return (
    <TextField
      {...inputProps}
      label={label}
      value={text}
      errorMessage={text.trim() ? undefined : `${label} can’t be empty`}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={changeText}
    />
  );
}
