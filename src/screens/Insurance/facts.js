import { formatFullDate } from '../../utils/dates';
import { formatPaise } from '../../utils/money';
import { capitalize } from '../../utils/text';

export const REGIONS = [
  { value: 'india', label: 'Within India' },
  { value: 'asia', label: 'Asia', description: 'Including the Gulf' },
  { value: 'schengen', label: 'Schengen', description: 'For a Schengen visa' },
  { value: 'worldwide_without_americas', label: 'Worldwide, without the Americas' },
  { value: 'worldwide', label: 'Worldwide', description: 'Including the USA and Canada' },
];

export function getRegionLabel(region) {
  return REGIONS.find(option => option.value === region).label;
}

/** `₹5,00,000` or `USD 50,000` */
function formatCoverAmount(amount, currency) {
  return currency === 'INR'
    ? formatPaise(amount * 100)
    : `${currency} ${String(amount).replace(/\B(?=(\d{3})+$)/g, ',')}`;
}

/** The props of a plan's <OfferHeading>. */
export function describePlan({ planName, insurerName }) {
  return { icon: 'shield-check-outline', title: planName, subtitle: insurerName };
}

export function listCoverFacts({ covers, currency }) {
  return covers.map(({ name, amount }) => [name, formatCoverAmount(amount, currency)]);
}

export function listPolicyFacts(details, extras) {
  return [
    ['Region', getRegionLabel(details.region)],
    ['From', formatFullDate(details.startDate)],
    ['Until', formatFullDate(details.endDate)],
    ['Nominee', extras && `${extras.nomineeName} (${capitalize(extras.nomineeRelationship)})`],
    ['Claims', extras && details.claimPhone],
  ];
}
