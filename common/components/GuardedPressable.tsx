import { useId, useRef, type ReactNode } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_RADIUS = 32;

interface Tap {
  controlId: string;
  time: number;
  pageX: number;
  pageY: number;
}

/** The last tap that ran the action of any control. */
let previousTap: Tap | undefined;

/** Returns whether `tap` runs its control's action, and records it if so. */
function acceptTap(tap: Tap, isToggle: boolean): boolean {
  if (previousTap && Math.abs(tap.time - previousTap.time) < DOUBLE_TAP_INTERVAL_MS) {
    const distance = Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY);
    const isIgnored =
      tap.controlId === previousTap.controlId ? isToggle : distance < DOUBLE_TAP_RADIUS;
    if (isIgnored) return false;
  }
  previousTap = tap;
  return true;
}

/**
 * A `Pressable` that ignores the second tap of a double tap when the first has put this control under
 * the finger, or would be undone because the control is a switch.
 */
export function GuardedPressable({
  onPress,
  ...props
}: Omit<PressableProps, 'onPressIn'>): ReactNode {
  const controlId = useId();
  const tapRef = useRef<Tap>(undefined);

  function startTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    tapRef.current = { controlId, time: Date.now(), pageX, pageY };
  }

  function finishTap(event: GestureResponderEvent): void {
    const tap = tapRef.current;
    tapRef.current = undefined;
    // A screen reader presses without a touch.
    if (!tap || acceptTap(tap, props.role === 'switch')) onPress?.(event);
  }

  return <Pressable {...props} onPressIn={startTap} onPress={finishTap} />;
}
