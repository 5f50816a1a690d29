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
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useDeviceServices } from '@/common/hooks/useDeviceServices';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { RADII } from '@/common/theme';
import { joinDetails } from '@/common/utils/text';
import { useClub } from '../hooks/useClub';
import { useSlotDescriber } from '../hooks/useSlotDescriber';

export function ClubDetailScreen({ navigation, route }: MainScreenProps<'ClubDetail'>): ReactNode {
  const { t } = useTranslation('clubs');
  const { MapView } = useDeviceServices();
  const isOffline = useIsOffline();
  const describeSlot = useSlotDescriber();
  const { query, isDeleted, slots } = useClub(route.params.clubId);
  const hasSlots = slots.length > 0;

  if (isDeleted) {
    return (
      <FormScreen footer={<Button label={t('findClub')} onPress={() => navigation.goBack()} />}>
        <StateMessage icon="search" tone="neutral" title={t('removed')} />
      </FormScreen>
    );
  }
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
              {slots.map((slot) => (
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
