import { formatDelivery, formatDocuments, formatStay } from '../screens/Visas/labels';
import { formatFullDate } from '../utils/dates';
import html from './html';

const DECISIONS = { issued: 'Issued', rejected: 'Rejected' };

export default function renderVisaSection({ details }) {
  const decision = DECISIONS[details.state];

  return html`<h2>Visa application</h2>
    <div class="box row">
      <div class="grow">
        <p class="label">${details.name}</p>
        <p class="large">${details.countryName}</p>
        <p class="muted">${formatStay(details)}</p>
      </div>
      <div class="grow right">
        <p class="label">${decision ? 'Decision' : 'Decision expected'}</p>
        <p class="large">${decision ?? formatFullDate(details.expectedDate)}</p>
        <p class="muted">${formatDelivery(details)}</p>
      </div>
    </div>
    <div class="box">
      <p><b>Documents received:</b> ${formatDocuments(details)}</p>
      <p class="muted">This voucher is not a visa. Travel only with the issued visa and the passport that it names. The fee for a rejected application is not refunded.</p>
    </div>`;
}
