import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/common/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface PeriodNavigatorProps {
  unit: 'month' | 'week';
  title: string;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodNavigator({
  unit,
  title,
  hasNext = true,
  onStep,
}: PeriodNavigatorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        color="primary"
        label={t(`previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Text role="heading" aria-live="polite" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="primary"
        label={t(`next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  title: { flex: 1 },
});
