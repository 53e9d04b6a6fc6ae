import { formatPaise, parseRupees } from '../../utils/money';

export const SIM_PLAN_OPTIONS = [
  { value: '3gb_7_days', label: '3 GB · 7 days' },
  { value: '10gb_15_days', label: '10 GB · 15 days' },
  { value: '20gb_30_days', label: '20 GB · 30 days' },
  { value: 'unlimited_30_days', label: 'Unlimited · 30 days' },
];

export const KIND_ICONS = { forex: 'cash-multiple', sim: 'sim-outline' };

export const STATUS_PILLS = {
  requested: { title: 'Requested', tone: 'warning' },
  dispatched: { title: 'Dispatched', tone: 'info' },
  delivered: { title: 'Delivered', tone: 'success' },
  cancelled: { title: 'Cancelled', tone: 'neutral' },
};

/** `AED 2,500`, or `SIM, 10 GB · 15 days`. */
export function describeItem({ kind, currency, amount, simPlan }) {
  return kind === 'forex'
    ? formatPaise(parseRupees(amount)).replace('₹', `${currency} `)
    : `SIM, ${SIM_PLAN_OPTIONS.find(({ value }) => value === simPlan).label}`;
}
