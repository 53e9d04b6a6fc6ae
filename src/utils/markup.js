import { parseRupees } from './money';

const HUNDREDTHS_PER_WHOLE = 10_000;

export const PERCENT_MESSAGE = 'Enter a percentage from 0 to 100, like 7.5.';

/** Parses a typed percentage from 0 to 100 as hundredths of a percent, or returns null. */
export function parsePercentHundredths(text) {
  // A percentage has two decimals, as an amount does.
  const hundredths = parseRupees(text.replace(/%\s*$/, ''));
  return hundredths <= HUNDREDTHS_PER_WHOLE ? hundredths : null;
}

/** A percentage of `paise`, given in hundredths of a percent, rounded half up as the server does. */
export function calculatePercentPaise(paise, percentHundredths) {
  return Math.floor((paise * percentHundredths + HUNDREDTHS_PER_WHOLE / 2) / HUNDREDTHS_PER_WHOLE);
}

/** The markup that the server will apply under an agency's `rule`, which may be null. */
export function calculateMarkupPaise(rule, netPaise, travellerCount) {
  if (!rule) {
    return 0;
  }
  if (rule.type === 'percent') {
    return calculatePercentPaise(netPaise, Math.round(Number(rule.value) * 100));
  }
  return Number(rule.value) * (rule.appliesTo === 'per_pax' ? travellerCount : 1);
}
