import type { TopItem } from '@balam/contract/spending';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, MIN_TARGET_SIZE, RADII, SPACING } from '@/common/theme';

const COLLAPSED_ITEM_COUNT = 3;

function TopItemRow({ item, maxTotal }: { item: TopItem; maxTotal: number }): ReactNode {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const { formatMoney, formatQuantity } = useFormatters();
  const navigation = useMainNavigation();
  const { menuItemId, name, qty, total } = item;

  return (
    <Touchable
      accessibilityHint={t('topItems.hint')}
      onPress={() => navigation.navigate('FoodBans', { menuItemId })}
      style={styles.item}
    >
      <View style={styles.row}>
        <Text variant="detail" numberOfLines={2} style={styles.name}>
          {`${name} × ${formatQuantity(qty)}`}
        </Text>
        <Text variant="detailStrong" isTabular>
          {formatMoney(total)}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * total) / maxTotal}%` }]} />
      </View>
    </Touchable>
  );
}

/** The dishes that cost the most in a month. Each opens its ban switch. */
export function TopItems({ items }: { items: TopItem[] }): ReactNode {
  const { t } = useTranslation('expenses');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherCount = items.length - COLLAPSED_ITEM_COUNT;
  const maxTotal = Math.max(1, ...items.map((item) => item.total));

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <View style={styles.name}>
          <Text role="heading" variant="detailStrong">
            {t('topItems.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('topItems.basis')}
          </Text>
        </View>
        {otherCount > 0 && (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          >
            <Text variant="detailStrong" color="primary">
              {isExpanded ? t('topItems.collapse') : t('topItems.expand', { otherCount })}
            </Text>
          </Touchable>
        )}
      </View>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map((item) => (
        <TopItemRow key={item.menuItemId} item={item} maxTotal={maxTotal} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  header: { minHeight: MIN_TARGET_SIZE },
  toggle: { alignItems: 'flex-end', justifyContent: 'center' },
  item: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  name: { flex: 1 },
  track: { borderRadius: RADII.pill, backgroundColor: colors.mutedFill },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
