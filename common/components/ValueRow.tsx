import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorRole } from '@/common/theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  valueColor?: ColorRole;
}

export function ValueRow({ label, value, isTotal, valueColor }: ValueRowProps): ReactNode {
  const variant = isTotal ? 'bodyStrong' : 'detail';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor} isTabular style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  value: { maxWidth: '65%', textAlign: 'right' },
});
