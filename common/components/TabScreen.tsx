import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '@/common/theme';
import { Text } from './Text';

interface TabScreenProps {
  title?: string;
  headerControls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, headerControls, children }: TabScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <View style={styles.header}>
        {title ? (
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
        ) : null}
        {headerControls}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  title: { maxWidth: '68%' },
});
