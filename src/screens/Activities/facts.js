import { formatDate, formatDuration, formatLocalTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export const MAX_TICKET_COUNT = 20;

export const CATEGORIES = {
  sightseeing: { label: 'Sightseeing', icon: 'binoculars' },
  adventure: { label: 'Adventure', icon: 'bike' },
  culture: { label: 'Culture', icon: 'drama-masks' },
  food: { label: 'Food', icon: 'silverware-fork-knife' },
  cruise: { label: 'On the water', icon: 'sail-boat' },
  nature: { label: 'Nature', icon: 'pine-tree' },
};

/** The props of an activity's <OfferHeading>. */
export function describeActivity({ title, category, durationMinutes }) {
  const { label, icon } = CATEGORIES[category];
  return { icon, title, subtitle: joinParts(label, formatDuration(durationMinutes)) };
}

export function formatTickets(tickets) {
  return tickets.map(({ name, count }) => `${count} × ${name}`).join(', ');
}

/** What screens and vouchers say about a quoted or booked activity. */
export function listActivityFacts({ selection, meetingPoint }) {
  return [
    ['When', `${formatDate(selection.startsAt)}, ${formatLocalTime(selection.startsAt)}`],
    ['Option', selection.optionName],
    ['Tickets', formatTickets(selection.tickets)],
    ['Meet at', meetingPoint],
  ];
}
