import type { ClubFilter } from '@balam/contract/clubs';
import { filterClubs } from '@balam/contract/clubSearch';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '@/common/components/Banner';
import { ListRow } from '@/common/components/ListRow';
import { NoResultsMessage } from '@/common/components/NoResultsMessage';
import { QueryList } from '@/common/components/QueryList';
import { SegmentedTabs } from '@/common/components/SegmentedTabs';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { createSingleSection } from '@/common/utils/sections';
import { joinDetails } from '@/common/utils/text';
import { ClubFilters } from '../components/ClubFilters';
import { useClubCatalog } from '../hooks/useClubCatalog';
import { usePosition } from '../hooks/usePosition';
import { calculateDistanceKm, sortByDistance } from '../utils/distance';

const SORT_ORDERS = ['distance', 'name'] as const;
const FILTER_DEBOUNCE_MS = 250;

export function ClubsScreen({ navigation }: MainScreenProps<'Clubs'>): ReactNode {
  const { t } = useTranslation('clubs');
  const { formatDecimal } = useFormatters();
  const { coordinates, errorCode } = usePosition();
  const [sortOrder, setSortOrder] = useState<(typeof SORT_ORDERS)[number]>('distance');
  const [filter, setFilter] = useState<ClubFilter>({});
  const [debouncedFilter] = useDebounce(filter, FILTER_DEBOUNCE_MS);
  const { query, copySize } = useClubCatalog(coordinates);

  const allClubs = query.currentData;
  const clubs = useMemo(() => {
    const matches = filterClubs(allClubs ?? [], debouncedFilter);
    return coordinates && sortOrder === 'distance' ? sortByDistance(matches, coordinates) : matches;
  }, [allClubs, debouncedFilter, coordinates, sortOrder]);

  return (
    <QueryList
      query={query}
      sections={createSingleSection(clubs)}
      getItemKey={({ id }) => id}
      header={
        <>
          <ClubFilters clubs={allClubs} filter={filter} onChange={setFilter} />
          {coordinates && (
            <SegmentedTabs
              label={t('sort.label')}
              options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
              selectedValue={sortOrder}
              onSelect={setSortOrder}
            />
          )}
          {errorCode && (
            <Banner
              icon="location-outline"
              text={t(`location.${errorCode}`)}
              onPress={errorCode === 'denied' ? () => Linking.openSettings() : undefined}
            />
          )}
          {copySize && query.error !== undefined && (
            <Banner icon="phone-portrait-outline" text={t('savedCopy', copySize)} />
          )}
        </>
      }
      renderItem={(club) => (
        <ListRow
          title={club.name}
          subtitle={joinDetails(club.category, t('ageRange', club))}
          onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
        >
          <Text variant="detail" color="secondaryText">
            {joinDetails(
              coordinates &&
                t('distance', {
                  kilometers: formatDecimal(calculateDistanceKm(coordinates, club)),
                }),
              club.address,
            )}
          </Text>
        </ListRow>
      )}
      emptyMessage={<NoResultsMessage />}
    />
  );
}
