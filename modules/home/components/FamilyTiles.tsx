import type { Child } from '@balam/contract/children';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/common/components/Text';
import { Touchable } from '@/common/components/Touchable';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsNarrow } from '@/common/hooks/useIsNarrow';
import { createStylesHook, RADII, SPACING, TONES } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';
import { useListedDay, usePresence } from '@/modules/attendance/hooks/usePresence';
import { formatEventTime } from '@/modules/attendance/utils/attendanceText';
import { PRESENCE_BADGES } from '@/modules/attendance/utils/presenceBadges';
import { ChildAvatar } from '@/modules/children/components/ChildAvatar';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { isBalanceLow } from '../utils/isBalanceLow';

/** Above this font scale a status no longer fits beside a second tile. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.25;

function ChildTile({ child }: { child: Child }): ReactNode {
  const { t } = useTranslation(['home', 'attendance']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { formatMoney } = useFormatters();
  const { selectedChild, selectChild, getChildName } = useChildSelection();
  const { day, status } = usePresence(child, useListedDay(child));

  const isSelected = child.id === selectedChild?.id;
  const statusText = t(`attendance:tile.${status}`, {
    time: formatEventTime(day.events.at(-1)?.at ?? null),
  });
  const lowBalanceText = isBalanceLow(child) && formatMoney(child.balances.wallet);

  function handlePress(): void {
    void selectionAsync();
    selectChild(child.id);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        getChildName(child),
        statusText,
        lowBalanceText && t('lowBalanceLabel', { amount: lowBalanceText }),
      )}
      onPress={handlePress}
      style={[
        styles.tile,
        fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidth,
        isSelected && styles.selected,
      ]}
    >
      <ChildAvatar child={child} />
      <View style={styles.texts}>
        <Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle">
          {getChildName(child)}
        </Text>
        <Text variant="label" color={TONES[PRESENCE_BADGES[status].tone].content}>
          {statusText}
          {lowBalanceText && (
            <Text variant="label" color="warning">
              {(isNarrow ? '\n' : ' · ') + lowBalanceText}
            </Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

/** Every child's status at once, from the cached list of children. A tile selects its child. */
export function FamilyTiles(): ReactNode {
  const { t } = useTranslation('children');
  const styles = useStyles();
  const { linkedChildren } = useChildSelection();
  return (
    <View role="radiogroup" aria-label={t('chooseChild')} style={styles.tiles}>
      {linkedChildren.map((child) => (
        <ChildTile key={child.id} child={child} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
