import { addToDate, getToday } from '../../utils/dates';

const BOOKING_HORIZON_DAYS = 120;

export default function getLastBookableDate() {
  return addToDate(getToday(), BOOKING_HORIZON_DAYS);
}
