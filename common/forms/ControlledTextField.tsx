import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/common/components/TextField';

interface ControlledTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

export function ControlledTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  onChangeText,
  ...fieldProps
}: ControlledTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(typedText) => {
            const text = formatText?.(typedText) ?? typedText;
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
