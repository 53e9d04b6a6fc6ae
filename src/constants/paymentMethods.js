/** The gateway's payment methods, in the order that screens list them. */
const PAYMENT_METHODS = [
  { value: 'upi', label: 'UPI', description: 'Any UPI app', icon: 'lightning-bolt-outline' },
  {
    value: 'credit_card',
    label: 'Credit card',
    description: 'Visa, Mastercard or RuPay',
    icon: 'credit-card-outline',
  },
  {
    value: 'debit_card',
    label: 'Debit card',
    description: 'From any bank',
    icon: 'credit-card-chip-outline',
  },
  {
    value: 'net_banking',
    label: 'Net banking',
    description: 'All major banks',
    icon: 'bank-outline',
  },
  {
    value: 'wallet',
    label: 'Wallets',
    description: 'Choose on the next page',
    icon: 'wallet-outline',
  },
  {
    value: 'emi',
    label: 'EMI',
    description: 'Monthly instalments on a card',
    icon: 'calendar-sync-outline',
  },
  { value: 'pay_later', label: 'Pay later', description: 'Buy now, pay later', icon: 'clock-fast' },
];

export default PAYMENT_METHODS;
