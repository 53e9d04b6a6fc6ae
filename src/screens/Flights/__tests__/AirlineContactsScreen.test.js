import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { NETWORK_FAILURE } from '../../../../dev/testing/createFakeApi';
import renderApp from '../../../../dev/testing/renderApp';
import searchAirlines from '../searchAirlines';

const AIRLINES = [
  { code: 'AM', name: 'Aeroméxico', countryName: 'Mexico', phone: null },
  { code: 'AF', name: 'Air France', countryName: 'France', phone: '+91 00000 00001' },
  { code: 'AI', name: 'Air India', countryName: 'India', phone: '+91 00000 00002' },
];

const renderContacts = (reply, device) =>
  renderApp({ route: ['AirlineContacts'], replies: { 'GET /airlines': reply }, device });

test.each([
  ['aeromexico', ['AM']],
  ['air', ['AI', 'AF']],
  [' af ', ['AF']],
  ['airindia', ['AI']],
])('“%s” finds %j', (text, expected) => {
  expect(searchAirlines(AIRLINES, text).map(airline => airline.code)).toEqual(expected);
});

test('pressing an airline dials it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderContacts({ items: AIRLINES });

  fireEvent.press(await screen.findByRole('button', { name: /^Call Air India/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:+910000000002');
});

test('the list opens after a restart without the server', async () => {
  const { device } = await renderContacts({ items: AIRLINES });
  await screen.findByText('Air India');
  screen.unmount();

  await renderContacts(NETWORK_FAILURE, device);

  expect(screen.getByText('Air India')).toBeOnTheScreen();
});
