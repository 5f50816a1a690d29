import { use, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SendingContext } from '@/common/forms/SendingContext';
import { createStylesHook, RADII, SPACING, TEXT_VARIANTS, useColors } from '@/common/theme';
import { FieldNote } from './FieldNote';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** An empty string marks the field invalid without a message. */
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onBlur,
  editable = true,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isSending = use(SendingContext);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <TextInput
        // iOS builds a number pad's accessory button once, and labels it in English by default.
        key={i18n.language}
        inputAccessoryViewButtonLabel={t('done')}
        aria-label={label}
        editable={editable && !isSending}
        maxFontSizeMultiplier={TEXT_VARIANTS.heading.maxScale}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    ...TEXT_VARIANTS.body.font,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    color: colors.text,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
