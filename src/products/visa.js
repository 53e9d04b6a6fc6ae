import moment from 'moment';
import * as v from 'valibot';

import { createUploadSchema } from '../components/form/FormUploadField';
import renderVisaSection from '../documents/visaSection';
import DocumentCards from '../screens/Visas/DocumentCards';
import { DOCUMENTS } from '../screens/Visas/labels';
import VisaItinerary from '../screens/Visas/VisaItinerary';
import VisaProgress from '../screens/Visas/VisaProgress';
import { formatDate } from '../utils/dates';

/** One object per traveller, with `getValue(kind)` for each kind of document. */
function mapDocuments({ travellerSlots, details }, getValue) {
  return travellerSlots.map(() =>
    Object.fromEntries(details.documentKinds.map(kind => [kind, getValue(kind)])),
  );
}

function createExtrasSchema(quote) {
  const entries = mapDocuments(quote, kind =>
    createUploadSchema(`${DOCUMENTS[kind].title} to continue.`),
  );
  return v.object({ documents: v.tuple(entries.map(entry => v.object(entry))) });
}

/** Only an application that is still undecided near its travel date needs the agent. */
function listReminders({ title, details, startsAt }) {
  const reminder = {
    name: 'visa-pending',
    title: `Not issued yet: ${title}`,
    text: `Travel on ${formatDate(details.travelDate)}`,
    at: moment(startsAt).subtract(38, 'hours').valueOf(),
  };
  return ['submitted', 'in_review'].includes(details.state) ? [reminder] : [];
}

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'VisaResults',
  supplierNoun: 'visa desk',
  documentName: 'Voucher',
  referenceLabel: 'Application',
  rulesTitle: 'Terms',
  cancellationSteps: [
    { title: 'Free until the review begins', color: 'success' },
    { title: 'Not possible after that', color: 'error' },
  ],
  Itinerary: VisaItinerary,
  BookingSection: VisaProgress,
  renderDocumentSection: renderVisaSection,
  getPartLabel: details => details.name,
  listReminders,
  extras: {
    getInitialValues: quote => ({ documents: mapDocuments(quote, () => null) }),
    createSchema: createExtrasSchema,
    Fields: DocumentCards,
    hasUploads: ({ documents }) => documents.flatMap(Object.values).some(Boolean),
  },
};
