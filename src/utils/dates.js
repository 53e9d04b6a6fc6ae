// A date is `YYYY-MM-DD`. A date-time is ISO 8601 with a UTC offset. The device's zone is never used.
import moment from 'moment';

import { getNow } from './clock';

export const ISO_DATE = 'YYYY-MM-DD';
const INDIA_OFFSET_MINUTES = 330;
const TYPED_DATE_FORMATS = [
  ...['/', '-', '.', ' '].flatMap(separator =>
    ['D', 'DD'].flatMap(day =>
      ['M', 'MM', 'MMM', 'MMMM'].map(month => [day, month, 'YYYY'].join(separator)),
    ),
  ),
  'DDMMYYYY',
  ISO_DATE,
];

/** A moment for `instant`, which defaults to now, in Indian time. */
export function toIndiaTime(instant = getNow()) {
  return moment(instant).utcOffset(INDIA_OFFSET_MINUTES);
}

export function getToday() {
  return toIndiaTime().format(ISO_DATE);
}

/** The date part of a date or a date-time, at its own offset. */
export function getLocalDate(dateOrDateTime) {
  return dateOrDateTime.slice(0, ISO_DATE.length);
}

export function addToDate(date, amount, unit = 'days') {
  return moment.utc(date).add(amount, unit).format(ISO_DATE);
}

/** Whole units from the local date of `start` to that of `end`. */
export function getDateDifference(start, end, unit = 'days') {
  return moment.utc(getLocalDate(end)).diff(moment.utc(getLocalDate(start)), unit);
}

/** `Tue, 12 Jan`, or the given moment format. */
export function formatDate(dateOrDateTime, format = 'ddd, D MMM') {
  return moment.utc(getLocalDate(dateOrDateTime)).format(format);
}

/** `Tue, 12 Jan 2027` */
export function formatFullDate(dateOrDateTime) {
  return formatDate(dateOrDateTime, 'ddd, D MMM YYYY');
}

/** `Today`, `Tomorrow`, `Yesterday` or `Tue, 12 Jan`. */
export function formatRelativeDate(date) {
  const labels = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return labels[getDateDifference(getToday(), date)] ?? formatDate(date);
}

/** `20–23 Jan`, or `28 Jan – 2 Feb`. */
export function formatDateRange(startDate, endDate) {
  const endText = formatDate(endDate, 'D MMM');
  if (startDate === endDate) {
    return endText;
  }
  return formatDate(startDate, 'YYYY-MM') === formatDate(endDate, 'YYYY-MM')
    ? `${formatDate(startDate, 'D')}–${endText}`
    : `${formatDate(startDate, 'D MMM')} – ${endText}`;
}

/** `06:15`, at the place of travel. */
export function formatLocalTime(dateTime) {
  return moment.parseZone(dateTime).format('HH:mm');
}

/** `12 Jan, 06:15` in Indian time, or the given moment format. */
export function formatIndiaTime(instant, format = 'D MMM, HH:mm') {
  return toIndiaTime(instant).format(format);
}

/** `2h 10m` */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours}h`, (minutes || !hours) && `${minutes}m`].filter(Boolean).join(' ');
}

/** `08:12` */
export function formatCountdown(totalSeconds) {
  return moment.utc(totalSeconds * 1000).format('mm:ss');
}

/** Parses a day-first date with a four-digit year. Returns null if `text` is not one. */
export function parseTypedDate(text) {
  const date = moment.utc(text.trim(), TYPED_DATE_FORMATS, true);
  return date.isValid() && date.year() >= 1900 ? date.format(ISO_DATE) : null;
}
