import { fireEvent, screen } from '@testing-library/react-native';

import renderApp from '../../../../dev/testing/renderApp';

const GOA = { kind: 'city', id: 'goa', name: 'Goa', parentName: 'India' };

const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));

test('searching without a destination says what is missing', async () => {
  await renderApp({ route: ['HotelSearch'] });

  await pressButton('Search hotels');

  expect(screen.getByText('Choose where the guests will stay.')).toBeOnTheScreen();
});

test('a destination with no hotels shows the empty state', async () => {
  await renderApp({
    route: ['HotelSearch'],
    replies: {
      'GET /hotels/destinations': { items: [GOA] },
      'POST /searches': { sourceIds: [], markupRule: null },
    },
  });

  await pressButton(/^Where/);
  fireEvent.press(await screen.findByText('Goa'));
  await pressButton('Search hotels');

  expect(await screen.findByText('No stays found')).toBeOnTheScreen();
});
