// The ticket, voucher or policy of any booking. Its product supplies the itinerary section.
import createQrCode from 'qrcode-generator';

import { getProduct } from '../products';
import { listActiveTravellers } from '../utils/bookings';
import { describeStatus } from '../utils/bookingStatus';
import { formatFullDate, formatIndiaTime } from '../utils/dates';
import { formatPaise } from '../utils/money';
import { capitalize, formatTitledName } from '../utils/text';
import { listInclusions, listTicketNumbers } from '../utils/travellers';
import renderFactSection from './factSection';
import html, { Html } from './html';
import renderPage from './page';

function renderQrCode(text) {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(text);
  qrCode.make();
  return new Html(qrCode.createSvgTag({ cellSize: 3, margin: 6 }));
}

/** A column in which no traveller has a value is left out. */
function renderTravellers(booking) {
  const { hasTicketNumbers, documentName } = getProduct(booking.product);
  const travellers = listActiveTravellers(booking);
  const columns = [
    hasTicketNumbers && { title: `${documentName} no.`, listValues: listTicketNumbers },
    { title: 'Details', listValues: listInclusions },
  ].filter(
    column =>
      column && travellers.some(traveller => column.listValues(booking, traveller).length > 0),
  );
  const renderRow = traveller => html`<tr>
    <td><b>${formatTitledName(traveller)}</b></td>
    <td class="nowrap">${capitalize(traveller.type)}</td>
    ${columns.map(({ listValues }) => html`<td>${listValues(booking, traveller).join(', ') || '—'}</td>`)}
  </tr>`;

  return html`<h2>Travellers</h2>
    <table>
      <thead><tr><th>Name</th><th>Type</th>${columns.map(({ title }) => html`<th>${title}</th>`)}</tr></thead>
      ${travellers.map(renderRow)}
    </table>`;
}

/** In `marked_up` mode the markup is inside the base fare, so the net cannot be worked out. */
function renderPrice(booking, priceMode) {
  const taxPaise = booking.priceLines.reduce((sum, line) => sum + line.taxPaise, 0);
  const farePaise = priceMode === 'net' ? booking.netPaise : booking.sellPaise;
  const isFare = getProduct(booking.product).documentName === 'Ticket';
  const rows = [
    [isFare ? 'Base fare' : 'Base price', farePaise - taxPaise],
    ['Taxes and fees', taxPaise],
    ['Extras', booking.addOnsPaise],
    ['Change and cancellation charges', booking.penaltyPaise],
  ].filter(([, paise]) => paise > 0);

  return html`<section><h2>Price</h2>
    <table>
      ${rows.map(([label, paise]) => html`<tr><td>${label}</td><td class="right">${formatPaise(paise)}</td></tr>`)}
      <tr class="total"><td>Total</td><td class="right">${formatPaise(farePaise + booking.addOnsPaise + booking.penaltyPaise)}</td></tr>
    </table></section>`;
}

/** `priceMode` is `none`, `net` or `marked_up`. */
export default function renderTicket({ booking, branding, priceMode }) {
  const product = getProduct(booking.product);
  const { gstDetails } = booking;

  const body = html`<div class="banner row">
      <div class="grow">
        <p class="label">${describeStatus({ ...booking, status: 'confirmed' }).title}</p>
        <p class="large">${booking.title}</p>
        <p>${booking.productState && 'Travel on '}${formatFullDate(booking.travelDate)}</p>
      </div>
      ${
        booking.pnr &&
        html`<div class="right">
          <p class="label">${product.referenceLabel}</p>
          <p class="large">${booking.pnr}</p>
        </div>
        ${renderQrCode(booking.pnr)}`
      }
    </div>
    ${product.renderDocumentSection(booking)}
    ${renderTravellers(booking)}
    ${
      gstDetails &&
      renderFactSection('GST details', [
        ['Company', gstDetails.companyName],
        ['GSTIN', gstDetails.gstin],
      ])
    }
    ${priceMode !== 'none' && renderPrice(booking, priceMode)}`;

  const subtitle = `${booking.reference}\nBooked ${formatIndiaTime(booking.createdAt, 'D MMM YYYY')}`;
  return renderPage({ branding, title: product.documentName, subtitle, body });
}
