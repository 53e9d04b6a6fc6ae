import { formatFullDate, formatLocalTime } from '../utils/dates';
import { joinParts } from '../utils/text';
import html from './html';

function renderStop(label, stop, className) {
  return html`<div class="${className}">
    <p class="label">${label}</p>
    <p class="large">${formatLocalTime(stop.time)}</p>
    <p>${formatFullDate(stop.time)}</p>
    <p><b>${stop.name}</b></p>
    <p class="muted">${stop.landmark}</p>
  </div>`;
}

export default function renderBusSection({ details }) {
  return html`<h2>Journey</h2>
    <div class="box">
      <p><b>${details.operatorName}</b> · ${joinParts(details.coachName, details.vehicleNo)}</p>
      <p class="muted">Reach the boarding point 15 minutes early, with a photo ID.</p>
    </div>
    <div class="box row">${renderStop('Boarding', details.boardingPoint, 'grow')} ${renderStop('Drop', details.dropPoint, 'grow right')}</div>`;
}
