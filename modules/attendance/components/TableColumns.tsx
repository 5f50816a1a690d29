import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '@/common/components/Text';
import { SPACING } from '@/common/theme';

/** Four columns fit a narrow phone only up to this font scale; the day sheet scales fully. */
const MAX_CELL_FONT_SCALE = 1.15;

export function CellText(textProps: TextProps): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} {...textProps} />;
}

type TableColumnsProps = Record<'day' | 'entry' | 'exit' | 'duration', ReactNode>;

/** The column widths that the table's header and rows share. */
export function TableColumns({ day, entry, exit, duration }: TableColumnsProps): ReactNode {
  return (
    <View style={styles.row}>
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
  day: { flex: 26, minWidth: 70 },
  time: { flex: 22, minWidth: 58 },
  duration: { flex: 30, alignItems: 'flex-end' },
});
