// The values, rules and request of the new-invoice form.
import * as v from 'valibot';

import { isPackageItem, listActiveTravellers } from '../../utils/bookings';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { formatName } from '../../utils/text';
import {
  allowBlank,
  createPositiveAmountSchema,
  createRequiredSchema,
  gstinSchema,
} from '../../utils/validation';

export const MAX_EXTRA_LINE_COUNT = 20;
const MAX_EXTRA_LINE_PAISE = 1_000_000_000;

export const DOCUMENT_TYPES = {
  invoice: {
    title: 'Invoice',
    subtitle: 'One line at the selling price',
    icon: 'receipt-text-outline',
    priceMode: 'marked_up',
  },
  serviceFee: {
    title: 'GST tax invoice',
    subtitle: 'The fare, plus your service fee with GST',
    icon: 'bank-outline',
    priceMode: 'marked_up',
    taxScheme: 'service_fee',
  },
  wholePackage: {
    title: 'GST tax invoice, tour operator',
    subtitle: 'One price, with the lower GST rate on the whole',
    icon: 'island',
    priceMode: 'marked_up',
    taxScheme: 'whole_package',
  },
  net: {
    title: 'Statement at net price',
    subtitle: 'What you paid',
    icon: 'briefcase-outline',
    priceMode: 'net',
  },
  none: {
    title: 'Statement without prices',
    subtitle: 'The trip and travellers only',
    icon: 'eye-off-outline',
    priceMode: 'none',
  },
};

export function listDocumentTypes({ booking, hasGstin, isTradePriceHidden }) {
  const isHidden = {
    serviceFee: !hasGstin || isTradePriceHidden,
    wholePackage: !hasGstin || isTradePriceHidden || !isPackageItem(booking),
    net: isTradePriceHidden,
  };
  return Object.keys(DOCUMENT_TYPES).filter(type => !isHidden[type]);
}

/** The customer of the latest document, else the booking's company or first traveller. */
export function getInitialValues(booking, latestInvoice) {
  const company = booking.gstDetails;
  const customer = latestInvoice?.customer ?? {
    name: company?.companyName ?? formatName(listActiveTravellers(booking)[0]),
    address: company?.address,
    gstin: company?.gstin,
    stateCode: company?.gstin.slice(0, 2),
  };
  return {
    type: 'invoice',
    customerName: customer.name,
    customerAddress: customer.address ?? '',
    customerGstin: customer.gstin ?? '',
    customerStateCode: customer.stateCode ?? '',
    extraLines: [],
  };
}

export const INVOICE_SCHEMA = v.lazy(({ type }) =>
  v.object({
    type: v.string(),
    customerName: createRequiredSchema('Enter the customer’s name.'),
    customerAddress: v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(300, FIELD_MESSAGES.string_too_long),
      v.check(
        address => Boolean(address) || !DOCUMENT_TYPES[type].taxScheme,
        'A tax invoice needs the customer’s address.',
      ),
    ),
    customerGstin: allowBlank(gstinSchema),
    customerStateCode: allowBlank(v.string()),
    extraLines: v.array(
      v.object({
        description: createRequiredSchema('Describe it.'),
        amountPaise: createPositiveAmountSchema(MAX_EXTRA_LINE_PAISE),
      }),
    ),
  }),
);

export function buildInvoiceRequest({ type, ...fields }, isReplacement) {
  const { priceMode, taxScheme } = DOCUMENT_TYPES[type];
  return { ...fields, priceMode, taxScheme, isReplacement };
}
