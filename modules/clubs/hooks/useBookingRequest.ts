import { ACTIVE_STATUSES, type Booking, type NewBooking } from '@balam/contract/bookings';
import { useState } from 'react';
import { useWrite } from '@/common/hooks/useWrite';
import { getRequestError } from '@/common/services/requestError';
import { useCreateBookingMutation, useListBookingsQuery } from '../services/clubsApi';

interface BookingRequest {
  sendRequest: () => Promise<void>;
  isSending: boolean;
  error: unknown;
  /** The result, once the child is known to be signed up. */
  booking: Booking | undefined;
}

/** After a lost response or `ALREADY_BOOKED`, the result is taken from the reloaded bookings. */
export function useBookingRequest(input: NewBooking): BookingRequest {
  const [createBooking] = useCreateBookingMutation();
  const { currentData: bookings, isFetching } = useListBookingsQuery();
  const { sendWrite, isSending, error } = useWrite({ input, isErrorInline: true });
  const [booking, setBooking] = useState<Booking>();

  const { code, isOutcomeUnknown } = getRequestError(error) ?? {};
  const isAlreadyBooked = code === 'ALREADY_BOOKED';
  const storedBooking = bookings?.items.find(
    ({ childId, slotId, status }) =>
      childId === input.childId && slotId === input.slotId && ACTIVE_STATUSES.includes(status),
  );
  if (!booking && storedBooking && (isOutcomeUnknown || isAlreadyBooked)) setBooking(storedBooking);

  const isLoadingBooking = isAlreadyBooked && isFetching;
  return {
    sendRequest: () => sendWrite(async () => setBooking(await createBooking(input).unwrap())),
    isSending: isSending || isLoadingBooking,
    error: isLoadingBooking ? undefined : error,
    booking,
  };
}
