import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomPadding } from '@/common/hooks/useBottomPadding';
import { useRefreshControl } from '@/common/hooks/useRefreshControl';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';

/** The scrolling body of a data screen, with pull to refresh. */
export function ScrollScreen({ children }: { children: ReactNode }): ReactNode {
  const refreshControl = useRefreshControl();
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
