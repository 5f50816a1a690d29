import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, RADII, SCREEN_MARGIN, SPACING } from '@/common/theme';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open while it is mounted. The backdrop, a downward swipe and Android's back button close it. */
export function BottomSheet({ title, subtitle, onClose, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.overlay}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: bottom }]}>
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
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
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
