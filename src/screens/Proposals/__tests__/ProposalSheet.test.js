import { fireEvent, screen } from '@testing-library/react-native';

import { createFlightOffer, createResultsScenario } from '../../../../dev/testing/flightOffers';
import { pressButton } from '../../../../dev/testing/interactions';
import renderApp from '../../../../dev/testing/renderApp';

async function shareFlights(flightCount) {
  const offers = Array.from({ length: flightCount }, (_, index) =>
    createFlightOffer({ flight: `6E ${100 + index}`, markupPaise: 20_000 }),
  );
  const { device } = await renderApp(createResultsScenario(offers));
  await pressButton('Share quote');
  for (const index of offers.keys()) {
    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`6E ${100 + index}`) }));
  }
  await pressButton('Share text');
  return device.state.sharedTexts[0];
}

test('the text has the flight, its selling price and the agency', async () => {
  expect((await shareFlights(1)).split('\n')).toEqual([
    'Delhi to Mumbai',
    'Tue, 10 Mar · 1 adult · Economy',
    '',
    '1. IndiGo 6E 100: ₹4,200',
    '10 Mar · DEL 06:15 to BOM 08:25 · 2h 10m · Non-stop',
    'Cabin bag: 7 kg · Check-in bag: 15 kg · Refundable',
    '',
    'Each price is for all travellers, taxes included.',
    'Prices and availability can change until you book.',
    '',
    'Mehta Travels · +91 98765 43210',
  ]);
});

test('a sixth flight is not added', async () => {
  expect((await shareFlights(6)).match(/IndiGo/g)).toHaveLength(5);
});
