import type { MenuItem } from '@balam/contract/foodBans';
import { foldLetterCase } from '@balam/contract/letterCase';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/common/components/Banner';
import { NoResultsMessage } from '@/common/components/NoResultsMessage';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { QueryList } from '@/common/components/QueryList';
import { SearchField } from '@/common/components/SearchField';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { groupIntoSections, type Section } from '@/common/utils/sections';
import { ChildPicker } from '@/modules/children/components/ChildPicker';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { MenuItemRow } from '../components/MenuItemRow';
import { MENU_TABS, useMenuFilter } from '../hooks/useMenuFilter';
import { useGetMenuQuery } from '../services/foodBansApi';

/** Groups `rows` by category, after an untitled section for the dish that the screen was opened for. */
function buildSections(rows: MenuItem[], openedItemId: string | undefined): Section<MenuItem>[] {
  const openedItem = rows.find(({ id }) => id === openedItemId);
  const categorySections = groupIntoSections(
    rows.filter((row) => row !== openedItem),
    ({ category }) => foldLetterCase(category),
  ).map((section) => ({ ...section, title: section.data[0]?.category }));
  return openedItem
    ? [{ key: 'opened-item', data: [openedItem] }, ...categorySections]
    : categorySections;
}

function ChildMenu({
  childId,
  openedItemId,
}: {
  childId: string;
  openedItemId?: string;
}): ReactNode {
  const { t } = useTranslation(['foodBans', 'navigation']);
  const query = useGetMenuQuery(childId);
  const items = query.currentData?.items;
  const { tab, search, rows, changeFilter, pinRows } = useMenuFilter(items ?? []);
  const isOpenedItemMissing =
    openedItemId !== undefined &&
    items &&
    ![...items, ...rows].some(({ id }) => id === openedItemId);
  useAutoRefresh(query.refetch);

  return (
    <QueryList
      query={query}
      sections={buildSections(rows, openedItemId)}
      getItemKey={({ id }) => id}
      renderItem={(item) => <MenuItemRow childId={childId} item={item} onToggle={pinRows} />}
      header={
        <>
          <SegmentedTabs
            label={t('navigation:screens.FoodBans')}
            options={MENU_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            selectedValue={tab}
            onSelect={(value) => changeFilter({ tab: value })}
          />
          <SearchField
            label={t('search')}
            value={search}
            onChangeText={(text) => changeFilter({ search: text })}
          />
          <Text variant="caption" color="secondaryText">
            {t('explanation')}
          </Text>
          {isOpenedItemMissing && (
            <Banner icon="information-circle-outline" text={t('missingItem')} />
          )}
          <OfflineNotice text={t('offline')} />
        </>
      }
      emptyMessage={
        search ? (
          <NoResultsMessage />
        ) : (
          <StateMessage icon="fast-food-outline" title={t(`empty.${tab}`)} />
        )
      }
    />
  );
}

export function FoodBansScreen({ navigation, route }: MainScreenProps<'FoodBans'>): ReactNode {
  useLayoutEffect(
    () => navigation.setOptions({ headerRight: () => <ChildPicker /> }),
    [navigation],
  );

  return (
    <ChildScope>
      {(child) => <ChildMenu childId={child.id} openedItemId={route.params?.menuItemId} />}
    </ChildScope>
  );
}
