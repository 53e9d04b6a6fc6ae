import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { AIRLINES_QUERY } from '../api/flights';
import { useSocketStore } from '../api/socket';
import { refreshBooking, UPCOMING_SYNC_QUERY } from '../api/storedBookings';
import { useDevice } from '../device/DeviceContext';
import watchStoredBookings from './watchStoredBookings';

/** For the whole session: stores upcoming bookings, saves their tickets and sets their reminders. */
export default function useOfflineBookings() {
  const device = useDevice();
  const queryClient = useQueryClient();
  const socket = useSocketStore(state => state.socket);

  useQuery({ ...UPCOMING_SYNC_QUERY, notifyOnChangeProps: [] });
  useQuery({ ...AIRLINES_QUERY, notifyOnChangeProps: [] });

  useEffect(() => watchStoredBookings({ device, queryClient }), [device, queryClient]);

  useEffect(() => {
    const handleUpdate = ({ bookingId }) => refreshBooking(queryClient, bookingId);
    socket?.on('booking:updated', handleUpdate);
    return () => {
      socket?.off('booking:updated', handleUpdate);
    };
  }, [socket, queryClient]);
}
