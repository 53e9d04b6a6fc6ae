// The itinerary of a flight's ticket. It holds no price.
import {
  CABIN_LABELS,
  formatBaggage,
  formatFlightNumber,
  formatLayover,
} from '../screens/Flights/labels';
import { formatDuration, formatFullDate, formatLocalTime } from '../utils/dates';
import { joinParts } from '../utils/text';
import html from './html';

function renderEndpoint({ time, airportCode, city, airportName, terminal }) {
  return html`<p class="large">${formatLocalTime(time)}</p>
    <p><b>${city} (${airportCode})</b>, ${formatFullDate(time)}</p>
    <p class="muted">${joinParts(airportName, terminal && `Terminal ${terminal}`)}</p>`;
}

function renderSegment(journey, segmentIndex, pnr) {
  const segment = journey.segments[segmentIndex];
  const previousSegment = journey.segments[segmentIndex - 1];

  return html`${
    previousSegment && html`<p class="center muted">${formatLayover(previousSegment, segment)}</p>`
  }
    <div class="box">
      <div class="row">
        <p class="grow"><b>${segment.airlineName}</b> ${formatFlightNumber(segment)}</p>
        <p>${joinParts(CABIN_LABELS[journey.cabinClass], pnr && `PNR ${pnr}`)}</p>
      </div>
      <div class="row top">
        <div class="grow">${renderEndpoint(segment.departure)}</div>
        <p class="muted nowrap inset">${formatDuration(segment.durationMinutes)}</p>
        <div class="grow right">${renderEndpoint(segment.arrival)}</div>
      </div>
    </div>`;
}

function renderJourney(booking, journey, partIndex) {
  const { segments } = journey;
  const findPnr = segmentIndex =>
    booking.tickets.find(
      ticket => ticket.partIndex === partIndex && ticket.segmentIndex === segmentIndex,
    )?.pnr;

  return html`<h2>${segments[0].departure.city} to ${segments.at(-1).arrival.city}</h2>
    ${segments.map((_, index) => renderSegment(journey, index, findPnr(index)))}
    <p>
      ${joinParts(
        `Cabin baggage: ${formatBaggage(journey.cabinBaggage)}`,
        `Check-in baggage: ${formatBaggage(journey.checkInBaggage)}`,
        journey.isMealIncluded && 'Meal included',
      )}
    </p>`;
}

export default function renderFlightSection(booking) {
  return html`${booking.details.journeys.map(
    (journey, partIndex) =>
      !booking.cancelledPartIndexes.includes(partIndex) &&
      renderJourney(booking, journey, partIndex),
  )}
    <p class="muted">
      Times are local. Carry a government photo ID, and a passport and any visa to fly abroad.
    </p>`;
}
