import { listActiveRooms } from '../screens/Hotels/HotelItinerary';
import {
  formatFees,
  formatNights,
  formatOccupancy,
  MEAL_PLAN_LABELS,
} from '../screens/Hotels/labels';
import { formatFullDate } from '../utils/dates';
import { joinParts } from '../utils/text';
import html from './html';

export default function renderHotelSection(booking) {
  const { details, extras } = booking;
  const { hotel, feesAtHotel } = details;

  return html`<h2>Stay</h2>
    <div class="box">
      <p class="large">${hotel.name}</p>
      <p class="muted">${joinParts(hotel.starCount > 0 && `${hotel.starCount} star`, hotel.address)}</p>
    </div>
    <div class="box row">
      <div class="grow">
        <p class="label">Check-in</p>
        <p class="large">${formatFullDate(details.checkIn)}</p>
        <p class="muted">From ${hotel.checkInTime}</p>
      </div>
      <b>${formatNights(details)}</b>
      <div class="grow right">
        <p class="label">Check-out</p>
        <p class="large">${formatFullDate(details.checkOut)}</p>
        <p class="muted">By ${hotel.checkOutTime}</p>
      </div>
    </div>
    <div class="box">
      <p><b>${details.roomName}</b> · ${joinParts(MEAL_PLAN_LABELS[details.mealPlan], formatOccupancy(listActiveRooms(details, booking)))}</p>
      ${extras.specialRequests && html`<p class="lines">Requested, not guaranteed: ${extras.specialRequests}</p>`}
      ${feesAtHotel.length > 0 && html`<p><b>To pay at the hotel:</b> ${formatFees(feesAtHotel)}</p>`}
      <p class="muted">The room is prepaid. Show this voucher and a photo ID for each adult at check-in.</p>
    </div>`;
}
