import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';
import { Chip } from './Chip';

export interface ChoiceProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

interface ChipGroupProps<Value> extends ChoiceProps<Value> {
  /** `scroll` keeps one line that extends over the screen's margins. */
  layout?: 'wrap' | 'center' | 'scroll';
  children?: ReactNode;
}

export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  layout = 'wrap',
  children,
}: ChipGroupProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[String(selectedValue)] ?? 0;

  // The selection can change elsewhere, such as by a tapped push, and must stay visible.
  useEffect(() => {
    if (viewportWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(selectedCenter - viewportWidth / 2, 0),
      animated: false,
    });
  }, [selectedCenter, viewportWidth]);

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.row, styles[layout]]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          onLayout={({ nativeEvent: { layout: frame } }) =>
            setChipCenters((centers) => ({
              ...centers,
              [String(option.value)]: frame.x + frame.width / 2,
            }))
          }
        />
      ))}
      {children}
    </View>
  );

  if (layout !== 'scroll') return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  center: { flexWrap: 'wrap', justifyContent: 'center' },
  scroll: { paddingHorizontal: SCREEN_MARGIN },
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
});
