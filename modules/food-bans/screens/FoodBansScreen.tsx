import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResultsMessage } from '@/common/components/NoResultsMessage';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { QueryList } from '@/common/components/QueryList';
import { SearchField } from '@/common/components/SearchField';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { groupIntoSections } from '@/common/utils/sections';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { ChildSwitcher } from '@/modules/children/components/ChildSwitcher';
import { MenuItemRow } from '../components/MenuItemRow';
import { useGetMenuQuery } from '../services/foodBansApi';
import { matchesSearch } from '../utils/matchesSearch';

const TABS = ['menu', 'banned'] as const;

function ChildMenu({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation(['foodBans', 'navigation']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('menu');
  const [search, setSearch] = useState('');
  const query = useGetMenuQuery(childId);
  const items = (query.currentData?.items ?? []).filter(
    ({ name, category, ban }) =>
      (tab === 'menu' || ban) && matchesSearch(`${name} ${category}`, search),
  );
  useAutoRefresh(query.refetch);

  return (
    <QueryList
      query={query}
      sections={groupIntoSections(items, (item) => item.category)}
      getItemKey={({ id }) => id}
      renderItem={(item) => <MenuItemRow childId={childId} item={item} />}
      header={
        <>
          <ChildSwitcher />
          <SegmentedTabs
            label={t('navigation:screens.FoodBans')}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            selectedValue={tab}
            onSelect={setTab}
          />
          <SearchField label={t('search')} value={search} onChangeText={setSearch} />
          <Text variant="detail" color="secondaryText">
            {t('explanation')}
          </Text>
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

export function FoodBansScreen(): ReactNode {
  return <ChildScope>{(child) => <ChildMenu childId={child.id} />}</ChildScope>;
}
