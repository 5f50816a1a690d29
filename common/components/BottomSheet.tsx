import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SendingContext } from '@/common/forms/SendingContext';
import { useNavigationEvent } from '@/common/hooks/useNavigationEvent';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import { GuardedPressable } from './GuardedPressable';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Disables the sheet's controls and keeps it open. */
  isSending?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. The backdrop, a downward swipe and Android's back button close it. */
export function BottomSheet({
  title,
  subtitle,
  isSending = false,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useNavigationEvent('blur', onClose);

  function requestClose(): void {
    if (!isSending) onClose();
  }

  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(requestClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.overlay}>
        <GuardedPressable
          role="button"
          aria-label={t('close')}
          onPress={requestClose}
          style={styles.backdrop}
        />
        <View
          onAccessibilityEscape={requestClose}
          style={[styles.sheet, { paddingBottom: bottom }]}
        >
          <GestureDetector gesture={swipeDown}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" color="secondaryText">
                  {subtitle}
                </Text>
              ) : null}
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={styles.content}>
            <SendingContext value={isSending}>{children}</SendingContext>
          </ScrollView>
        </View>
        <ToastHost edge="top" onOpen={onClose} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
  },
  header: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  content: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
}));
