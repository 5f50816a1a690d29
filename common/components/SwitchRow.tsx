import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, View } from 'react-native';
import { PRESSED_OPACITY, useColors } from '@/common/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  /** The saved value. The switch moves only when it changes. */
  isOn: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than the minimum target. */
export function SwitchRow({
  isOn,
  isDisabled,
  isBusy,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            {isBusy ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Switch
                value={isOn}
                disabled={isDisabled}
                thumbColor={colors.textOnBrand}
                trackColor={{ true: colors.brandEnd, false: colors.inputBorder }}
              />
            )}
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  indicator: {
    minWidth: 52,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
