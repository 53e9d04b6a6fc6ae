import renderFactSection from '../documents/factSection';
import html from '../documents/html';
import { listCoverFacts, listPolicyFacts } from '../screens/Insurance/facts';
import InsuranceItinerary from '../screens/Insurance/InsuranceItinerary';
import nominee from '../screens/Insurance/nominee';

function renderDocumentSection({ details, extras, terms }) {
  return html`${renderFactSection('Policy', [['Insurer', details.insurerName], ...listPolicyFacts(details, extras)])}
    ${renderFactSection('Limits for each traveller', listCoverFacts(details))}
    <h2>Conditions</h2>
    <ul>${terms.rules.map(rule => html`<li>${rule}</li>`)}</ul>`;
}

/** @type {import('.').ProductDefinition} */
export default {
  resultsRoute: 'InsuranceResults',
  supplierNoun: 'insurer',
  documentName: 'Policy',
  referenceLabel: 'Policy',
  rulesTitle: 'Terms',
  Itinerary: InsuranceItinerary,
  renderDocumentSection,
  getPartLabel: details => details.planName,
  extras: nominee,
};
