import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasOpenChange } from '../utils/bookings';
import { isUnfinished, POLL_INTERVAL_MS } from './bookingGroups';
import { sendRequest } from './client';
import { BOOKING_KEY, PAGED_QUERY } from './queryClient';
import { uploadFile } from './uploads';

/** @typedef {import('./schema').components['schemas']['BookingResponse']} Booking */

export function getBookingQuery(bookingId) {
  return {
    queryKey: [...BOOKING_KEY, bookingId],
    queryFn: () => sendRequest({ url: `/bookings/${bookingId}` }),
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Booking>} */
export function useBooking(bookingId) {
  return useQuery({
    ...getBookingQuery(bookingId),
    refetchInterval: ({ state: { data } }) =>
      Boolean(data && (isUnfinished(data) || hasOpenChange(data))) && POLL_INTERVAL_MS,
  });
}

/** `filters` is `{product?, status?, text?, travelDate?}`. */
export function useBookingPages(filters) {
  return useInfiniteQuery({
    queryKey: ['bookings', 'list', filters],
    queryFn: ({ pageParam }) =>
      sendRequest({ url: '/bookings', params: { ...filters, cursor: pageParam } }),
    ...PAGED_QUERY,
  });
}

/** The dates of a month on which a booking travels. */
export function useTravelDates(monthStart, filters) {
  const [year, month] = monthStart.split('-').map(Number);
  return useQuery({
    queryKey: ['bookings', 'calendar', monthStart, filters],
    queryFn: () => sendRequest({ url: '/bookings/calendar', params: { ...filters, year, month } }),
    select: calendar => calendar.travelDates,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<import('./schema').components['schemas']['BookingAlertList']>} */
export function useBookingAlerts() {
  return useQuery({
    queryKey: ['bookings', 'alerts'],
    queryFn: () => sendRequest({ url: '/booking-alerts' }),
  });
}

/** A mutation whose response is the booking. If it fails, the booking is read again. */
export function useBookingMutation(buildRequest) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendRequest(buildRequest(variables)),
    onSuccess: booking => queryClient.setQueryData(getBookingQuery(booking.id).queryKey, booking),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['bookings'] });
      queryClient.invalidateQueries({ queryKey: ['wallet'] });
    },
  });
}

/** Takes the markup in paise. */
export function useUpdateMarkup(bookingId) {
  return useBookingMutation(markupPaise => ({
    method: 'PUT',
    url: `/bookings/${bookingId}/markup`,
    data: { markupPaise },
  }));
}

export function useAcknowledgeScheduleChange(bookingId) {
  return useBookingMutation(() => ({
    method: 'DELETE',
    url: `/bookings/${bookingId}/schedule-change`,
  }));
}

/** Uploads the PDF `file`, which the server then e-mails in the agency's name. */
export async function sendConfirmationEmail({ bookingId, recipient, file }) {
  const upload = await uploadFile({ file });
  await sendRequest({
    method: 'POST',
    url: `/bookings/${bookingId}/emails`,
    data: { recipient, uploadId: upload.id },
  });
}
