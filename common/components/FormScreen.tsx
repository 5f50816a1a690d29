import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SendingContext } from '@/common/forms/SendingContext';
import { useBottomPadding } from '@/common/hooks/useBottomPadding';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';

interface FormScreenProps {
  children: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  isSending?: boolean;
}

export function FormScreen({ children, footer, isSending = false }: FormScreenProps): ReactNode {
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.screen, headerHeight === 0 && { paddingTop: top }]}
    >
      <SendingContext value={isSending}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      </SendingContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
