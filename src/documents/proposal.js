// Offers that an agent shares with a customer, as a PDF and as a chat message.
import { formatIndiaTime } from '../utils/dates';
import { formatPaise } from '../utils/money';
import { formatMobile, joinParts } from '../utils/text';
import html from './html';
import renderPage from './page';

/**
 * @typedef {object} Proposal
 * @property {string} title
 * @property {string} subtitle
 * @property {string} priceNote What each price covers.
 * @property {Array<{key: string, title: string, lines: string[], sellPaise: number}>} options
 */

export const VALIDITY_NOTE = 'Prices and availability can change until you book.';

export const formatPriceTime = () => `Prices as of ${formatIndiaTime()} IST`;

/** Joins paragraphs, each a list of lines, into a message that the agency signs. */
export function formatMessage(paragraphs, branding) {
  const signature = joinParts(branding.name, branding.phone && formatMobile(branding.phone));
  return [...paragraphs, [signature]].map(lines => lines.join('\n')).join('\n\n');
}

export function renderBanner({ label, title, subtitle, trailing }) {
  return html`<div class="banner row">
    <div class="grow">
      <p class="label">${label}</p>
      <p class="large">${title}</p>
      <p>${subtitle}</p>
    </div>
    ${trailing}
  </div>`;
}

export function formatProposalText({ proposal, branding }) {
  const options = proposal.options.map(({ title, lines, sellPaise }, index) => [
    `${index + 1}. ${title}: ${formatPaise(sellPaise)}`,
    ...lines,
  ]);
  return formatMessage(
    [[proposal.title, proposal.subtitle], ...options, [proposal.priceNote, VALIDITY_NOTE]],
    branding,
  );
}

function renderOption({ title, lines, sellPaise }, index) {
  return html`<section>
    <h2>Option ${index + 1}</h2>
    <div class="box row">
      <div class="grow">
        <p class="lead">${title}</p>
        ${lines.map(line => html`<p class="muted">${line}</p>`)}
      </div>
      <p class="large nowrap">${formatPaise(sellPaise)}</p>
    </div>
  </section>`;
}

export function renderProposal({ proposal, branding }) {
  const { title, subtitle, priceNote, options } = proposal;
  const body = html`${renderBanner({ label: 'Your options', title, subtitle })}
    ${options.map(renderOption)}
    <p class="muted">${priceNote} ${VALIDITY_NOTE}</p>`;
  return renderPage({ branding, title: 'Quote', subtitle: formatPriceTime(), body });
}
