import { formatCount, joinParts } from '../../utils/text';

export const STEP_TITLES = ['Visa', 'Travellers', 'Documents', 'Delivery'];

export const SPEEDS = {
  normal: { label: 'Normal', icon: 'calendar-check-outline' },
  express: { label: 'Express', icon: 'lightning-bolt-outline' },
};

/** The <UploadBox> props of each kind of document. */
export const DOCUMENTS = {
  passport: {
    label: 'Passport',
    title: 'Add the passport',
    hint: 'The first page, with all four corners visible',
    icon: 'passport',
  },
  photo: {
    label: 'Photo',
    title: 'Add a photo',
    hint: 'White background, taken in the last 6 months',
    icon: 'account-box-outline',
  },
  return_ticket: { label: 'Return ticket', title: 'Add the return ticket', icon: 'airplane' },
  hotel_booking: { label: 'Hotel booking', title: 'Add the hotel booking', icon: 'bed-outline' },
  bank_statement: {
    label: 'Bank statement',
    title: 'Add a bank statement',
    hint: 'The last 6 months, as one PDF',
    icon: 'bank-outline',
  },
  invitation_letter: {
    label: 'Invitation letter',
    title: 'Add the invitation letter',
    icon: 'email-outline',
  },
};

/** `30 days · single entry` */
export function formatStay({ stayDayCount, isMultipleEntry }) {
  return joinParts(
    formatCount(stayDayCount, 'day'),
    `${isMultipleEntry ? 'multiple' : 'single'} entry`,
  );
}

/** `Express · 2 working days` */
export function formatDelivery({ speed, workingDayCount }) {
  return joinParts(SPEEDS[speed].label, formatCount(workingDayCount, 'working day'));
}

export function formatDocuments({ documentKinds }) {
  return documentKinds.map(kind => DOCUMENTS[kind].label).join(', ');
}

export function formatTravellerCount({ adultCount, childCount, infantCount }) {
  return formatCount(adultCount + childCount + infantCount, 'traveller');
}
