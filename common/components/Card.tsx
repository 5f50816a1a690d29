import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW, createStylesHook, RADII, SPACING } from '@/common/theme';

interface CardProps extends ViewProps {
  /** For a card of `ListRow`s, which bring their own padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  list: { paddingVertical: SPACING.xs },
}));
