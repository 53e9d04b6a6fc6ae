// A package day by day. It has one total at most, so no item's net can be worked out.
import { getProduct } from '../products';
import { formatDate, formatFullDate } from '../utils/dates';
import { formatPaise } from '../utils/money';
import { formatTitledName, joinParts } from '../utils/text';
import html from './html';
import renderPage from './page';
import { formatMessage, formatPriceTime, renderBanner, VALIDITY_NOTE } from './proposal';

/**
 * @typedef {object} Itinerary
 * @property {string} title
 * @property {string} subtitle
 * @property {object[]} days From screens/Packages/itinerary.js.
 * @property {number | null} totalPaise
 * @property {string} [reference] Set once the package is booked. Without it, this is a proposal.
 * @property {object[]} [travellers]
 */

const FREE_DAY_TEXT = 'At leisure';

function renderEvent({ time, title, lines, item }) {
  return html`<tr>
    <td class="time nowrap"><b>${time}</b></td>
    <td><b>${title}</b>${lines.map(line => html`<p class="muted">${line}</p>`)}</td>
    <td class="right nowrap">
      ${item?.pnr && html`<p class="label">${getProduct(item.product).referenceLabel}</p><b>${item.pnr}</b>`}
    </td>
  </tr>`;
}

function renderDay({ number, date, cityName, events }) {
  return html`<section>
    <h2>${joinParts(`Day ${number}`, formatFullDate(date), cityName)}</h2>
    <table>
      ${events.length > 0 ? events.map(renderEvent) : renderEvent({ title: FREE_DAY_TEXT, lines: [] })}
    </table>
  </section>`;
}

export function renderItinerary({ itinerary, branding }) {
  const { title, subtitle, days, totalPaise, reference, travellers } = itinerary;
  const price =
    totalPaise !== null &&
    html`<div class="right nowrap">
      <p class="label">Package price</p>
      <p class="large">${formatPaise(totalPaise)}</p>
    </div>`;
  const names = travellers?.filter(traveller => !traveller.isCancelled).map(formatTitledName);

  const body = html`${renderBanner({ label: reference ? 'Confirmed' : 'Your trip', title, subtitle, trailing: price })}
    ${names && html`<h2>Travellers</h2><p><b>${names.join(', ')}</b></p>`}
    ${days.map(renderDay)}
    <p class="section muted">
      Times are local.
      ${reference ? 'Carry a government photo ID, and a passport and any visa to travel abroad.' : VALIDITY_NOTE}
    </p>`;
  return renderPage({
    branding,
    title: reference ? 'Itinerary' : 'Quote',
    subtitle: reference ?? formatPriceTime(),
    body,
  });
}

export function formatItineraryText({ itinerary, branding }) {
  const days = itinerary.days.map(({ number, date, cityName, events }) => [
    joinParts(`Day ${number}`, formatDate(date), cityName),
    ...(events.length > 0
      ? events.flatMap(({ time, title, lines }) => [`${time}: ${title}`, ...lines])
      : [FREE_DAY_TEXT]),
  ]);
  const price = `Package price: ${formatPaise(itinerary.totalPaise)} for all travellers`;
  return formatMessage(
    [[itinerary.title, itinerary.subtitle], ...days, [price, VALIDITY_NOTE]],
    branding,
  );
}
