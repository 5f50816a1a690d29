import { use, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SendingContext } from '@/common/forms/SendingContext';
import {
  createStylesHook,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  RADII,
  SPACING,
  useColors,
} from '@/common/theme';
import { GuardedPressable } from './GuardedPressable';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control. Unlike a native switch, it moves only once the value is saved. */
export function SwitchRow({
  isOn,
  isDisabled,
  isBusy,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isSending = use(SendingContext);
  const track = (
    <View
      aria-hidden
      style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}
    >
      <View style={styles.thumb}>
        {isBusy ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          isOn && <Icon name="checkmark" color="primary" size="sm" />
        )}
      </View>
    </View>
  );

  return (
    <GuardedPressable
      role="switch"
      aria-checked={isOn}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isSending}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <ListRow {...rowProps} trailing={track} />
    </GuardedPressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: 52,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
