import { fireEvent, screen } from '@testing-library/react-native';

import renderApp from '../../../../dev/testing/renderApp';

const getButton = name => screen.getByRole('button', { name });
const pressButton = name => fireEvent.press(getButton(name));

function renderSearch(options) {
  const replies = { 'POST /searches': { sourceIds: [], markupRule: null } };
  return renderApp({ route: ['FlightSearch'], replies, ...options });
}

function chooseAirport(fieldName, text, code) {
  pressButton(fieldName);
  fireEvent.changeText(screen.getByLabelText('City, airport or code'), text);
  pressButton(new RegExp(`^${code}, `));
}

async function searchDelhiToMumbai() {
  chooseAirport(/^From, /, 'delhi', 'DEL');
  chooseAirport(/^To, /, 'bombay', 'BOM');
  pressButton('Search flights');
  await screen.findByText('No flights on this day');
}

test('the chosen airports and fare types are searched', async () => {
  const { api } = await renderSearch();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Series' }));

  await searchDelhiToMumbai();

  expect(api.listRequests('POST /searches')[0].body.criteria).toMatchObject({
    legs: [{ origin: 'DEL', destination: 'BOM' }],
    fareTypes: ['series'],
  });
});

test('the same airport twice is stopped in the form', async () => {
  await renderSearch();
  chooseAirport(/^From, /, 'delhi', 'DEL');
  chooseAirport(/^To, /, 'delhi', 'DEL');

  pressButton('Search flights');

  expect(screen.getByText('Choose a different airport.')).toBeOnTheScreen();
});

test('removing an adult removes the infant who would have none', async () => {
  await renderSearch();
  pressButton(/^Travellers and cabin/);
  ['Increase Adults', 'Increase Infants', 'Increase Infants'].forEach(pressButton);

  ['Decrease Adults', 'Done'].forEach(pressButton);

  expect(screen.getByText('1 adult, 1 infant · Economy')).toBeOnTheScreen();
});

test('a multi-city trip stops at six flights', async () => {
  await renderSearch();
  fireEvent.press(screen.getByRole('radio', { name: 'Multi-city' }));

  Array(4).fill('Add a flight').forEach(pressButton);

  expect(screen.getByText('Flight 6')).toBeOnTheScreen();
  expect(screen.queryByText('Add a flight')).toBeNull();
});

test('a recent search survives a restart', async () => {
  const { device } = await renderSearch();
  await searchDelhiToMumbai();
  screen.unmount();

  await renderSearch({ device });

  expect(getButton(/Delhi to Mumbai/)).toBeOnTheScreen();
});
