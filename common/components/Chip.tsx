import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress, onLayout }: ChipProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      onLayout={onLayout}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text variant="detailStrong" color={isSelected ? 'textOnPrimary' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minWidth: 72,
    maxWidth: 176,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
