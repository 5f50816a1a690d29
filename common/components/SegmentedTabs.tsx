import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

/** More options than this fit a small phone only in smaller text. */
const MAX_REGULAR_OPTION_COUNT = 3;

export function SegmentedTabs<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant={options.length > MAX_REGULAR_OPTION_COUNT ? 'label' : 'detailStrong'}
              color={isSelected ? 'primary' : 'secondaryText'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xxs,
    borderRadius: RADII.control + 2,
    backgroundColor: colors.mutedFill,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.control,
  },
  selected: {
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.inputBorder,
  },
}));
