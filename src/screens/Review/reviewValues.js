// The values of the review form, their schema, and the hold request that they become.
import * as v from 'valibot';

import { getProduct } from '../../products';
import sumField from '../../utils/sumField';
import { formatMobile } from '../../utils/text';
import {
  createRequiredSchema,
  emailSchema,
  gstinSchema,
  mobileSchema,
} from '../../utils/validation';
import { createBlankTraveller, createTravellerSchema, getIndexWithinType } from './travellerRules';

const CONTACT_ENTRIES = { mobile: mobileSchema, email: emailSchema };

const GST_SCHEMA = v.object({
  gstin: gstinSchema,
  companyName: createRequiredSchema('Enter the company’s name as it is registered.'),
  address: createRequiredSchema('Enter the company’s registered address.'),
  ...CONTACT_ENTRIES,
});

/**
 * The travellers that the form asks for, where every quote covers the same people.
 * `indexesByItem[itemIndex][slotIndex]` is the traveller who takes that slot of that quote.
 */
export function createSharedParty(quotes) {
  const slots = quotes[0].travellerSlots.map((slot, index) => ({
    ...slot,
    requiredFields: [
      ...new Set(quotes.flatMap(quote => quote.travellerSlots[index].requiredFields)),
    ],
  }));
  return { slots, indexesByItem: quotes.map(() => slots.map((_, index) => index)) };
}

/** Equal for quotes whose extras carry over, such as two vehicles for one trip. */
const getExtrasKey = quote => `${quote.product}:${quote.title}`;

/** The part of the form's values that outlives the screen. */
export function createReviewDraft(quotes, { travellers, contact, hasGst, gst, extras }) {
  const entries = quotes.flatMap((quote, index) =>
    getProduct(quote.product).extras?.hasUploads ? [] : [[getExtrasKey(quote), extras[index]]],
  );
  return { travellers, contact, hasGst, gst, extrasByKey: Object.fromEntries(entries) };
}

/** Fills each slot from the draft's traveller of the same type and position, if it has one. */
export function createInitialValues({ quotes, party, user, draft, knownExtras = [] }) {
  const contact = { mobile: formatMobile(user?.mobile ?? ''), email: user?.email ?? '' };
  return {
    contact: draft?.contact ?? contact,
    hasGst: draft?.hasGst ?? false,
    gst: draft?.gst ?? { gstin: '', companyName: '', address: '', ...contact },
    travellers: party.slots.map((slot, index) => {
      const sameTypeTravellers = draft?.travellers.filter(({ type }) => type === slot.type) ?? [];
      return (
        sameTypeTravellers[getIndexWithinType(party.slots, index)] ?? createBlankTraveller(slot)
      );
    }),
    extras: quotes.map((quote, index) => ({
      ...getProduct(quote.product).extras?.getInitialValues(quote),
      ...draft?.extrasByKey[getExtrasKey(quote)],
      ...knownExtras[index],
    })),
    addOns: [],
    markupOverridePaise: null,
  };
}

export function createReviewSchema({ quotes, party, isGstRequired, isGstOffered }) {
  const trip = {
    travelDate: quotes.map(quote => quote.travelDate).sort()[0],
    lastTravelDate: quotes
      .map(quote => quote.lastTravelDate)
      .sort()
      .pop(),
  };
  return v.lazy(values =>
    v.object({
      travellers: v.tuple(party.slots.map(slot => createTravellerSchema(slot, trip))),
      contact: v.object(CONTACT_ENTRIES),
      ...((isGstRequired || (isGstOffered && values.hasGst)) && { gst: GST_SCHEMA }),
      extras: v.tuple(
        quotes.map(quote => getProduct(quote.product).extras?.createSchema(quote) ?? v.object({})),
      ),
      addOns: v.any(),
      markupOverridePaise: v.any(),
    }),
  );
}

/** Splits an amount among the quotes in proportion to their net. The first takes the remainder. */
export function splitByNet(amountPaise, quotes) {
  const netPaise = sumField(quotes, 'netPaise');
  const laterShares = quotes
    .slice(1)
    .map(quote => Math.floor((amountPaise * quote.netPaise) / netPaise));
  return [laterShares.reduce((rest, share) => rest - share, amountPaise), ...laterShares];
}

/** `values` is the schema's output. */
export function buildHoldRequest({ quotes, party, values, markupPaise }) {
  const markupShares = splitByNet(markupPaise, quotes);
  return {
    contact: values.contact,
    gst: values.gst,
    items: quotes.map((quote, itemIndex) => {
      const travellerIndexes = party.indexesByItem[itemIndex];
      return {
        quoteId: quote.id,
        expectedNetPaise: quote.netPaise,
        markupPaise: markupShares[itemIndex],
        travellers: travellerIndexes.map(index => values.travellers[index]),
        addOns: values.addOns
          .filter(addOn => addOn.itemIndex === itemIndex)
          .map(({ code, travellerIndex }) => ({
            code,
            travellerIndex: travellerIndexes.indexOf(travellerIndex),
          })),
        extras: values.extras[itemIndex],
      };
    }),
  };
}

/** From a field path in the hold request to the path of its form value. */
export function mapHoldFieldPath(path, party) {
  return path
    .replace(
      /^items\.(\d+)\.travellers\.(\d+)/,
      (_, itemIndex, slotIndex) => `travellers.${party.indexesByItem[itemIndex][slotIndex]}`,
    )
    .replace(/^items\.(\d+)\.extras/, 'extras.$1');
}
