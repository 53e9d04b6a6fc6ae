export const ENTRY_TYPES = {
  topup: { filterLabel: 'Top-ups', icon: 'wallet-plus-outline' },
  debit: { filterLabel: 'Bookings', icon: 'ticket-confirmation-outline' },
  refund: { filterLabel: 'Refunds', icon: 'cash-refund', title: 'Refund' },
  commission: { filterLabel: 'Commission', icon: 'percent-outline', title: 'Commission' },
  cash_deposit: { filterLabel: 'Deposits', icon: 'bank-transfer-in' },
};

/** Props of a <Pill>, by the state of a ledger entry or deposit claim. */
export const STATE_PILLS = {
  settled: { title: 'Settled', tone: 'success' },
  pending: { title: 'Pending', tone: 'warning' },
  rejected: { title: 'Not credited', tone: 'error' },
};

export const DEPOSIT_METHODS = [
  { value: 'neft', label: 'NEFT' },
  { value: 'imps', label: 'IMPS' },
  { value: 'cash', label: 'Cash' },
];
