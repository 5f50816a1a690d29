import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '@/common/components/Text';
import { useIsNarrow } from '@/common/hooks/useIsNarrow';
import { SPACING } from '@/common/theme';

/** Four columns fit a narrow phone only up to this font scale; the day sheet scales fully. */
const MAX_CELL_FONT_SCALE = 1.15;

export function CellText(textProps: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...textProps} />;
}

type TableColumnsProps = Record<'day' | 'entry' | 'exit' | 'duration', ReactNode>;

/** The column widths that the table's header and rows share. */
export function TableColumns({ day, entry, exit, duration }: TableColumnsProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <View style={styles.day}>{day}</View>
      <View style={styles.time}>{entry}</View>
      <View style={styles.time}>{exit}</View>
      <View style={styles.duration}>{duration}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  narrowRow: { paddingHorizontal: SPACING.md },
  day: { flex: 25, minWidth: 64 },
  time: { flex: 22, minWidth: 55 },
  duration: { flex: 31, alignItems: 'flex-end' },
});
