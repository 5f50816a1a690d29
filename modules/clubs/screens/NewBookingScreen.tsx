import type { Booking } from '@balam/contract/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { Card } from '@/common/components/Card';
import { ChipGroup } from '@/common/components/ChipGroup';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { FormScreen } from '@/common/components/FormScreen';
import { ListRow } from '@/common/components/ListRow';
import { OfflineNotice } from '@/common/components/OfflineNotice';
import { QueryView } from '@/common/components/QueryView';
import { RadioRow } from '@/common/components/RadioRow';
import { SectionTitle } from '@/common/components/SectionTitle';
import { StateMessage } from '@/common/components/StateMessage';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { ChildScope } from '@/modules/children/components/ChildScope';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useBookingRequest } from '../hooks/useBookingRequest';
import { useClub } from '../hooks/useClub';
import { useSlotDescriber } from '../hooks/useSlotDescriber';

function BookingConfirmation({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['clubs', 'navigation']);
  const { formatDateTime } = useFormatters();
  const navigation = useMainNavigation();
  const status = booking.status === 'confirmed' ? 'confirmed' : 'requested';
  return (
    <FormScreen
      footer={
        <Button
          label={t('navigation:screens.Bookings')}
          onPress={() => navigation.replace('Bookings')}
        />
      }
    >
      <StateMessage
        icon="checkmark"
        tone="success"
        title={t(`${status}.title`)}
        description={t(`${status}.description`, {
          club: booking.clubName,
          time: formatDateTime(booking.startsAt, 'dayMonth'),
        })}
      />
    </FormScreen>
  );
}

function BookingForm({
  clubId,
  defaultChildId,
}: {
  clubId: string;
  defaultChildId: string;
}): ReactNode {
  const { t } = useTranslation(['clubs', 'children']);
  const isOffline = useIsOffline();
  const describeSlot = useSlotDescriber();
  const { linkedChildren, getChildName } = useChildSelection();
  const { query, slots } = useClub(clubId);
  const [childId, setChildId] = useState(defaultChildId);
  const [slotId, setSlotId] = useState('');
  const { sendRequest, isSending, error, booking } = useBookingRequest({ childId, slotId });

  if (booking) return <BookingConfirmation booking={booking} />;
  return (
    <FormScreen
      isSending={isSending}
      footer={
        <>
          <ErrorBanner error={error} />
          <OfflineNotice text={t('offline')} />
          <Button
            label={t('signUp')}
            isDisabled={isOffline || !slots.some(({ id }) => id === slotId)}
            isBusy={isSending}
            onPress={sendRequest}
          />
        </>
      }
    >
      <SectionTitle>{t('children:chooseChild')}</SectionTitle>
      <ChipGroup
        label={t('children:chooseChild')}
        options={linkedChildren.map((child) => ({ value: child.id, label: getChildName(child) }))}
        selectedValue={childId}
        onSelect={setChildId}
      />
      <SectionTitle>{t('chooseSlot')}</SectionTitle>
      <QueryView query={query}>
        {() => (
          <Card isList>
            {slots.length === 0 && <ListRow title={t('noSlots')} />}
            {slots.map((slot) => (
              <RadioRow
                key={slot.id}
                {...describeSlot(slot)}
                isSelected={slot.id === slotId}
                onSelect={() => setSlotId(slot.id)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </FormScreen>
  );
}

export function NewBookingScreen({ route }: MainScreenProps<'NewBooking'>): ReactNode {
  return (
    <ChildScope>
      {(child) => <BookingForm clubId={route.params.clubId} defaultChildId={child.id} />}
    </ChildScope>
  );
}
