// Facts that follow from statements, invoices and credit notes as the API returns them.

/** The invoice that is not fully credited. A sale has at most one. */
export function findCurrentInvoice(invoices) {
  return invoices.find(invoice => invoice.creditablePaise > 0);
}

/** Whether it shows the net, or the tax from which the markup follows. */
export function hasTradePrices({ priceMode, tax }) {
  return priceMode === 'net' || Boolean(tax);
}
