import { addToDate, getDateDifference } from '../../utils/dates';
import { listStays } from './draft';
import ITEM_PRODUCTS from './itemProducts';

const getClockTime = ({ time }) => time.slice(-'HH:mm'.length);

/**
 * One entry a day, with its events in order. `items` are draft items or bookings, and the first
 * event of each refers to it as `item`.
 * @returns {Array<{number, date, cityName, events: Array<{time, title, lines, item?}>}>}
 */
export default function listDays({ startDate, destinations, items }) {
  const stays = listStays({ startDate, destinations });
  const events = items.flatMap(item =>
    ITEM_PRODUCTS[item.product]
      .listEvents(item.details)
      .map((event, index) => (index === 0 ? { ...event, item } : event)),
  );
  // An overnight flight can leave before the first night.
  const dates = [startDate, stays.at(-1).checkOut, ...events.map(({ date }) => date)].sort();

  return Array.from({ length: getDateDifference(dates[0], dates.at(-1)) + 1 }, (_, index) => {
    const date = addToDate(dates[0], index);
    return {
      number: index + 1,
      date,
      cityName: (stays.findLast(stay => stay.checkIn <= date) ?? stays[0]).city.name,
      events: sortEvents(events.filter(event => event.date === date)),
    };
  });
}

/** By time, except that a check-out opens its day and a check-in follows the journey there. */
function sortEvents(events) {
  const journeyTimes = events
    .filter(({ item }) => ['flight', 'transfer'].includes(item?.product))
    .map(getClockTime);
  const getSortTime = event => {
    if (event.item?.product === 'hotel') {
      return [getClockTime(event), ...journeyTimes].sort().at(-1);
    }
    return event.item ? getClockTime(event) : '';
  };
  const isCheckIn = event => Number(event.item?.product === 'hotel');
  return events.sort(
    (first, second) =>
      getSortTime(first).localeCompare(getSortTime(second)) || isCheckIn(first) - isCheckIn(second),
  );
}
