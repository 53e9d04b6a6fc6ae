import { BRANDING_QUERY } from '../api/account';
import { AIRLINES_QUERY } from '../api/flights';
import { evictBookings, listStoredUpcomingBookings } from '../api/storedBookings';
import createSerialQueue from '../device/createSerialQueue';
import saveTicket, { getBookingDirectory } from '../documents/saveTicket';
import { addToDate, getToday } from '../utils/dates';
import listReminders from './reminders';

const SAVED_TICKET_DAY_COUNT = 7;
const DEBOUNCE_MS = 500;

/**
 * Keeps the device's reminders and saved tickets in step with the stored bookings, and those
 * within their cap.
 * @returns {() => void} Stops watching.
 */
export default function watchStoredBookings({ device, queryClient }) {
  const enqueueTask = createSerialQueue();
  // The branding that each booking object's ticket was last saved with.
  const savedBrandings = new WeakMap();
  let hasRequestedPermission = false;
  let isStopped = false;
  let timeoutId;

  async function scheduleReminders() {
    const airlines = queryClient.getQueryData(AIRLINES_QUERY.queryKey)?.items ?? [];
    const reminders = listReminders(listStoredUpcomingBookings(queryClient), { airlines });
    if (reminders.length > 0 && !hasRequestedPermission) {
      hasRequestedPermission = true;
      await device.reminders.requestPermission();
    }
    if (!isStopped) {
      await device.reminders.replaceAll(reminders);
    }
  }

  async function saveTickets() {
    const branding = queryClient.getQueryData(BRANDING_QUERY.queryKey);
    const lastDate = addToDate(getToday(), SAVED_TICKET_DAY_COUNT);
    for (const booking of listStoredUpcomingBookings(queryClient)) {
      if (
        !isStopped &&
        branding &&
        booking.travelDate <= lastDate &&
        savedBrandings.get(booking) !== branding
      ) {
        await saveTicket({ files: device.files, booking, branding, priceMode: 'none' });
        savedBrandings.set(booking, branding);
      }
    }
  }

  function updateDevice() {
    const removals = evictBookings(queryClient).map(id =>
      device.files.remove(getBookingDirectory(id)),
    );
    // A failure needs no message: the next update tries again, and opening a ticket also saves it.
    Promise.allSettled([...removals, scheduleReminders(), enqueueTask(saveTickets)]);
  }

  function scheduleUpdate() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(updateDevice, DEBOUNCE_MS);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (query.meta?.isStored && action?.type === 'success') {
      scheduleUpdate();
    }
  });
  scheduleUpdate();

  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
