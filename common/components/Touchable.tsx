import { use, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SendingContext } from '@/common/forms/SendingContext';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY } from '@/common/theme';
import { GuardedPressable } from './GuardedPressable';

/** iOS has no accessibility trait for the `tab` role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum target size, and pressed and disabled feedback. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const isDisabled = use(SendingContext) || disabled;
  return (
    <GuardedPressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
