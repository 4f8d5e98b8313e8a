import type { TextInputProps } from 'react-native';
import { TextField } from './TextField';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'placeholder' | 'autoFocus'
> {
  /** For screen readers, and the placeholder unless one is given. */
  label: string;
}

export function SearchField(props: Props) {
  return (
    <TextField
      hideLabel
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      maxLength={60}
      {...props}
    />
  );
}
