import type { Booking, BookingStatus } from '@balam/contract/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/common/components/Button';
import { ConfirmButton } from '@/common/components/ConfirmButton';
import { ListRow } from '@/common/components/ListRow';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { SPACING, type ColorRole } from '@/common/theme';
import { createSingleSection } from '@/common/utils/sections';
import { joinDetails } from '@/common/utils/text';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useCancelBookingMutation, useListBookingsQuery } from '../services/clubsApi';

const STATUS_COLORS: Record<BookingStatus, ColorRole> = {
  requested: 'warning',
  confirmed: 'success',
  cancelled: 'secondaryText',
  rejected: 'error',
};

function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('clubs');
  const { formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const [cancelBooking] = useCancelBookingMutation();
  const { linkedChildren, getChildName } = useChildSelection();
  const child = linkedChildren.find(({ id }) => id === booking.childId);
  const details = joinDetails(
    child && getChildName(child),
    formatDateTime(booking.startsAt, 'dayMonth'),
  );

  return (
    <ListRow title={booking.clubName} subtitle={details}>
      <Text variant="detail" color="secondaryText">
        {booking.address}
      </Text>
      <Text variant="detailStrong" color={STATUS_COLORS[booking.status]}>
        {t(`statuses.${booking.status}`)}
      </Text>
      {booking.status === 'requested' && (
        <View style={styles.action}>
          <ConfirmButton
            label={t('cancel.label')}
            isDisabled={isOffline}
            title={t('cancel.title')}
            description={joinDetails(booking.clubName, details)}
            confirmLabel={t('cancel.confirm')}
            onConfirm={() => cancelBooking(booking.id).unwrap()}
          />
        </View>
      )}
    </ListRow>
  );
}

export function BookingsScreen({ navigation }: MainScreenProps<'Bookings'>): ReactNode {
  const { t } = useTranslation('clubs');
  const query = useListBookingsQuery();
  useAutoRefresh(query.refetch);

  return (
    <QueryList
      query={query}
      sections={createSingleSection(query.currentData?.items)}
      getItemKey={({ id }) => id}
      header={<OfflineNotice text={t('offline')} />}
      renderItem={(booking) => <BookingRow booking={booking} />}
      emptyMessage={
        <StateMessage icon="calendar-outline" title={t('noBookings')}>
          <Button
            variant="secondary"
            label={t('findClub')}
            onPress={() => navigation.replace('Clubs')}
          />
        </StateMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { marginTop: SPACING.sm },
});
