import { createBooking, createInvoice } from '../../../dev/testing/bookings';
import { renderInvoice } from '../invoice';
import renderTicket from '../ticket';

const BRANDING = {
  name: 'Mehta Travels',
  logoDataUrl: 'data:image/png;base64,AAAA',
  invoiceHeader: 'IATA 14-3 0000 0',
};

const listAmounts = markup => markup.match(/−?₹[\d,.]+/g) ?? [];
const printTicket = (priceMode, fields) =>
  renderTicket({ booking: createBooking(fields), branding: BRANDING, priceMode });
const printInvoice = fields =>
  renderInvoice({ invoice: createInvoice(fields), branding: BRANDING });

test('a no-price ticket has no amount', () => {
  expect(listAmounts(printTicket('none'))).toEqual([]);
});

test('a marked-up ticket has the markup inside the base fare', () => {
  expect(listAmounts(printTicket('marked_up'))).toEqual(['₹3,500', '₹700', '₹4,200']);
});

test('a penalty is its own line of the ticket’s total', () => {
  expect(listAmounts(printTicket('marked_up', { penaltyPaise: 50_000 })).slice(-2)).toEqual([
    '₹500',
    '₹4,700',
  ]);
});

test.each([
  ['ticket', () => printTicket('net')],
  ['invoice', printInvoice],
])('the %s embeds the logo and does not name the platform', (_, print) => {
  expect(print()).toContain('src="data:image/png;base64,AAAA"');
  expect(print()).not.toMatch(/safardesk/i);
});

test('a ticket has the extra line of the agency’s header', () => {
  expect(printTicket('none')).toContain('IATA 14-3 0000 0');
});

test('a ticket has no Details column if no traveller has any', () => {
  expect(printTicket('none')).not.toContain('<th>Details</th>');
});

test('a ticket names the company that claims its GST', () => {
  const gstDetails = { companyName: 'Konkan Steel', gstin: '27AAACR5055K1Z7' };

  expect(printTicket('none', { gstDetails })).toMatch(/Konkan Steel.*27AAACR5055K1Z7/s);
});

test('a customer’s name stays text', () => {
  expect(printInvoice({ customer: { name: '<script>A & B' } })).toContain(
    '&lt;script&gt;A &amp; B',
  );
});

test('an issued invoice keeps the seller’s name after the agency is renamed', () => {
  expect(printInvoice({ seller: { name: 'Old Name Tours' } })).not.toContain('Mehta Travels');
});

test('a statement without prices has no amount', () => {
  const lines = [{ description: 'Flight', amountPaise: null }];

  expect(
    listAmounts(printInvoice({ kind: 'statement', priceMode: 'none', lines, totalPaise: 0 })),
  ).toEqual([]);
});

test('a tax invoice prints the taxable value, each head and the round-off', () => {
  const heads = ['CGST', 'SGST'].map(name => ({ name, percent: '9', amountPaise: 763 }));
  const tax = {
    placeOfSupply: '27',
    sac: '998551',
    inclusivePaise: 10_000,
    taxablePaise: 8475,
    heads,
    roundOffPaise: -1,
  };

  expect(listAmounts(printInvoice({ kind: 'tax_invoice', tax })).slice(-5)).toEqual([
    '₹84.75',
    '₹7.63',
    '₹7.63',
    '−₹0.01',
    '₹100.00',
  ]);
});
