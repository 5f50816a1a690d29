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
import { useWrite } from '@/common/hooks/useWrite';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { SPACING, type ColorRole } from '@/common/theme';
import { getEnumEntry } from '@/common/utils/enums';
import { joinDetails } from '@/common/utils/text';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useStartPartition } from '../hooks/useStartPartition';
import { useCancelBookingMutation, useListBookingsQuery } from '../services/clubsApi';

interface StatusDisplay {
  labelKey: BookingStatus | 'unanswered' | 'unknown';
  color: ColorRole;
}

const UPCOMING_STATUSES: Record<BookingStatus, StatusDisplay> = {
  requested: { labelKey: 'requested', color: 'warning' },
  confirmed: { labelKey: 'confirmed', color: 'success' },
  cancelled: { labelKey: 'cancelled', color: 'secondaryText' },
  rejected: { labelKey: 'rejected', color: 'error' },
};
const PAST_STATUSES: Record<BookingStatus, StatusDisplay> = {
  ...UPCOMING_STATUSES,
  requested: { labelKey: 'unanswered', color: 'secondaryText' },
};
const UNKNOWN_STATUS: StatusDisplay = { labelKey: 'unknown', color: 'secondaryText' };

function BookingRow({ booking, isPast }: { booking: Booking; isPast: boolean }): ReactNode {
  const { t } = useTranslation('clubs');
  const { formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const [cancelBooking] = useCancelBookingMutation();
  // The row tracks the write, because the button and its sheet unmount when the status changes.
  const { sendWrite } = useWrite({ isApplied: booking.status === 'cancelled' });
  const { linkedChildren, getChildName } = useChildSelection();
  const child = linkedChildren.find(({ id }) => id === booking.childId);
  const details = joinDetails(
    child && getChildName(child),
    formatDateTime(booking.startsAt, 'dayMonth'),
  );
  const statuses = isPast ? PAST_STATUSES : UPCOMING_STATUSES;
  const { labelKey, color } = getEnumEntry(statuses, booking.status, UNKNOWN_STATUS);

  return (
    <ListRow title={booking.clubName} subtitle={details}>
      <Text variant="detail" color="secondaryText">
        {booking.address}
      </Text>
      <Text variant="detailStrong" color={color}>
        {t(`statuses.${labelKey}`)}
      </Text>
      {booking.status === 'requested' && !isPast && (
        <View style={styles.action}>
          <ConfirmButton
            label={t('cancel.label')}
            isDisabled={isOffline}
            title={t('cancel.title')}
            description={joinDetails(booking.clubName, details)}
            confirmLabel={t('cancel.confirm')}
            onConfirm={() => sendWrite(() => cancelBooking(booking.id).unwrap(), t('cancel.sent'))}
          />
        </View>
      )}
    </ListRow>
  );
}

export function BookingsScreen({ navigation }: MainScreenProps<'Bookings'>): ReactNode {
  const { t } = useTranslation('clubs');
  const query = useListBookingsQuery();
  const { upcoming, past } = useStartPartition(query.currentData?.items);
  const sections = [
    { key: 'upcoming', title: t('upcomingBookings'), data: upcoming },
    { key: 'past', title: t('pastBookings'), data: past },
  ];
  useAutoRefresh(query.refetch);

  return (
    <QueryList
      query={query}
      sections={sections.filter(({ data }) => data.length > 0)}
      getItemKey={({ id }) => id}
      header={<OfflineNotice text={t('offline')} />}
      renderItem={(booking) => <BookingRow booking={booking} isPast={past.includes(booking)} />}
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
