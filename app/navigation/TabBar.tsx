import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/common/components/Icon';
import { Text } from '@/common/components/Text';
import { TAB_ROLE, Touchable } from '@/common/components/Touchable';
import type { TabParams } from '@/common/services/navigationTypes';
import { CARD_SHADOW, createStylesHook, RADII, SPACING } from '@/common/theme';

const TAB_ICONS = {
  Home: 'home',
  Attendance: 'time',
  Expenses: 'wallet',
  Diary: 'book',
  More: 'grid',
} satisfies Record<keyof TabParams, IconName>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
            </View>
            <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  pill: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.primaryFill },
}));
