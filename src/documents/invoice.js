// Statements, invoices and credit notes. All but the logo and contact details is as it was issued.
import { getStateName } from '../constants/states';
import { formatDate } from '../utils/dates';
import { formatPaise } from '../utils/money';
import html from './html';
import renderPage from './page';
import savePdf from './savePdf';
import { getBookingDirectory } from './saveTicket';

export const INVOICE_TITLES = {
  statement: 'Booking statement',
  invoice: 'Invoice',
  tax_invoice: 'Tax invoice',
  credit_note: 'Credit note',
  tax_credit_note: 'Credit note',
};

const formatIssueDate = ({ issueDate }) => formatDate(issueDate, 'D MMM YYYY');
const formatState = code => `${getStateName(code) ?? 'State'} (${code})`;

/** Always with paise, so that a column's figures line up. */
const formatAmount = paise => formatPaise(paise) + (paise % 100 === 0 ? '.00' : '');

function renderParty(label, { name, address, gstin, stateCode }) {
  return html`<div class="grow">
    <p class="label">${label}</p>
    <p><b>${name}</b></p>
    <p class="lines">${address}</p>
    ${stateCode && html`<p>${formatState(stateCode)}</p>`}
    ${gstin && html`<p>GSTIN <b>${gstin}</b></p>`}
  </div>`;
}

function renderFacts(invoice) {
  const { original, tax } = invoice;
  const facts = [
    ['Number', invoice.number],
    ['Date', formatIssueDate(invoice)],
    original && ['Against invoice', `${original.number}, ${formatIssueDate(original)}`],
    tax && ['Place of supply', formatState(tax.placeOfSupply)],
  ].filter(Boolean);

  return html`<div class="banner row top">
    ${facts.map(([label, value]) => html`<div class="grow"><p class="label">${label}</p><p><b>${value}</b></p></div>`)}
  </div>`;
}

function renderLines({ lines, tax, priceMode, totalPaise, totalInWords }) {
  const hasPrices = priceMode !== 'none';
  const renderLine = ({ description, note, sac, amountPaise }) => html`<tr>
    <td><b>${description}</b><p class="muted">${note}</p></td>
    ${tax && html`<td class="nowrap">${sac ?? 'Paid on your behalf'}</td>`}
    ${hasPrices && html`<td class="right nowrap">${formatAmount(amountPaise)}</td>`}
  </tr>`;

  return html`<h2>Particulars</h2>
    <table>
      <thead><tr><th>Description</th>${tax && html`<th>SAC</th>`}${hasPrices && html`<th class="right">Amount</th>`}</tr></thead>
      ${lines.map(renderLine)}
      ${hasPrices && html`<tr class="total"><td colspan="${tax ? 2 : 1}">Total</td><td class="right nowrap">${formatAmount(totalPaise)}</td></tr>`}
    </table>
    ${hasPrices && html`<p class="right muted inset">${totalInWords}</p>`}`;
}

function renderTax(tax) {
  const columns = [
    ['Taxable value', tax.taxablePaise],
    ...tax.heads.map(head => [`${head.name} at ${head.percent}%`, head.amountPaise]),
    ['Round-off', tax.roundOffPaise],
    ['With GST', tax.inclusivePaise],
  ];

  return html`<h2>GST included above</h2>
    <table>
      <tr><th>SAC</th>${columns.map(([label]) => html`<th class="right">${label}</th>`)}</tr>
      <tr><td>${tax.sac}</td>${columns.map(([, paise]) => html`<td class="right nowrap">${formatAmount(paise)}</td>`)}</tr>
    </table>
    <p class="muted inset">Tax is not payable on reverse charge.</p>`;
}

export function renderInvoice({ invoice, branding }) {
  const { seller, customer, tax } = invoice;
  const isStatement = invoice.kind === 'statement';

  const body = html`${renderFacts(invoice)}
    <div class="box row top section">
      ${renderParty(isStatement ? 'Prepared for' : 'Billed to', customer)} ${renderParty('Issued by', seller)}
    </div>
    ${renderLines(invoice)} ${tax && renderTax(tax)}
    ${!isStatement && html`<div class="right signature"><p>For <b>${seller.name}</b></p><p class="muted">Authorised signatory</p></div>`}`;

  return renderPage({
    branding: { ...branding, name: seller.name, address: seller.address },
    title: INVOICE_TITLES[invoice.kind],
    subtitle: invoice.number,
    body,
  });
}

/** Saves the PDF and returns its path. */
export default function saveInvoice({ files, invoice, branding }) {
  return savePdf({
    files,
    directory: `${getBookingDirectory(invoice.bookingId)}/${invoice.id}`,
    fileName: `${INVOICE_TITLES[invoice.kind]} ${invoice.number}`,
    html: renderInvoice({ invoice, branding }),
  });
}
