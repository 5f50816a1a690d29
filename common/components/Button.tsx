import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADII, SPACING, useColors, type ColorRole } from '@/common/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'onBrand' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorRole; fill?: ColorRole }> = {
  primary: { content: 'textOnPrimary', fill: 'primary' },
  secondary: { content: 'primary', fill: 'primaryFill' },
  destructive: { content: 'error', fill: 'errorFill' },
  onBrand: { content: 'brandStart', fill: 'textOnBrand' },
  text: { content: 'primary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      <Text variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
