import type { ReactElement } from 'react';
import { IconButton } from './IconButton';
import { CircleXIcon, SearchIcon } from './icons';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { onChangeText: (text: string) => void };

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon={SearchIcon}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      accessory={
        props.value !== '' && (
          <IconButton
            icon={CircleXIcon}
            label="Clear search"
            isPlain
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
