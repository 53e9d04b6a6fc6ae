import { createJourney } from '../../../dev/testing/flightOffers';
import renderFlightSection from '../flightSection';

const JOURNEYS = [createJourney(), createJourney({ flight: 'AI 865', route: ['BOM', 'DEL'] })];

function renderSection(fields) {
  const booking = { details: { journeys: JOURNEYS }, tickets: [], cancelledPartIndexes: [] };
  return String(renderFlightSection({ ...booking, ...fields }));
}

test('each flight prints its own PNR', () => {
  const tickets = [
    { partIndex: 0, segmentIndex: 0, pnr: 'K7XQ2M' },
    { partIndex: 1, segmentIndex: 0, pnr: 'AB12CD' },
  ];

  expect(renderSection({ tickets })).toMatch(/6E 2114[^]*PNR K7XQ2M[^]*AI 865[^]*PNR AB12CD/);
});

test('a cancelled direction is left off the ticket', () => {
  expect(renderSection({ cancelledPartIndexes: [1] }).match(/6E 2114|AI 865/g)).toEqual([
    '6E 2114',
  ]);
});
