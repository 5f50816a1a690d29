import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { FormScreen } from '@/common/components/FormScreen';
import { ListRow } from '@/common/components/ListRow';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { QueryView } from '@/common/components/QueryView';
import { SectionTitle } from '@/common/components/SectionTitle';
import { Text } from '@/common/components/Text';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { RADII } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';
import { useSlotDescriber } from '../hooks/useSlotDescriber';
import { useGetClubQuery } from '../services/clubsApi';

export function ClubDetailScreen({ navigation, route }: MainScreenProps<'ClubDetail'>): ReactNode {
  const { t } = useTranslation('clubs');
  const { MapView } = useDeviceServices();
  const isOffline = useIsOffline();
  const describeSlot = useSlotDescriber();
  const query = useGetClubQuery(route.params.clubId);
  const hasSlots = Boolean(query.currentData?.slots.length);

  return (
    <FormScreen
      footer={
        <>
          <OfflineNotice text={t('offline')} />
          <Button
            label={t('signUp')}
            isDisabled={isOffline || !hasSlots}
            onPress={() => navigation.navigate('NewBooking', route.params)}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(club) => (
          <>
            <Card>
              <Text role="heading" variant="title">
                {club.name}
              </Text>
              <Text variant="detail" color="secondaryText">
                {joinDetails(club.category, t('ageRange', club))}
              </Text>
              <Text>{club.description}</Text>
            </Card>
            <Card isList>
              <ListRow icon="location-outline" title={club.address} />
            </Card>
            <MapView coordinates={club} label={t('map')} style={styles.map} />
            <SectionTitle>{t('slots')}</SectionTitle>
            <Card isList>
              {!hasSlots && <ListRow title={t('noSlots')} />}
              {club.slots.map((slot) => (
                <ListRow key={slot.id} {...describeSlot(slot)} />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: RADII.card },
});
