import type { ReactNode } from 'react';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  return (
    <TextField
      isLabelHidden
      placeholder={fieldProps.label}
      enterKeyHint="search"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={MAX_SEARCH_LENGTH}
      {...fieldProps}
    />
  );
}
