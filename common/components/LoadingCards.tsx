import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, RADII, SPACING } from '@/common/theme';

export function LoadingCards({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={[styles.line, styles.shortLine]} />
          <View style={styles.line} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.md },
  card: {
    gap: SPACING.lg,
    padding: SPACING.xxl,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  line: { height: 20, borderRadius: RADII.pill, backgroundColor: colors.mutedFill },
  shortLine: { width: '50%' },
}));
