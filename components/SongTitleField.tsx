import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import {
  countTitleCharacters,
  MAX_TITLE_LENGTH,
  validateTitle,
} from '../model/song';
import { TextField } from './TextField';

interface SongTitleFieldProps
  extends Pick<
    TextInputProps,
    'autoFocus' | 'onChangeText' | 'onSubmitEditing'
  > {
  value: string;
}

export function SongTitleField(props: SongTitleFieldProps): ReactElement {
  return (
    <TextField
      label="Title"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      error={validateTitle(props.value)}
      suffix={`${countTitleCharacters(props.value)}/${MAX_TITLE_LENGTH}`}
      {...props}
    />
  );
}
