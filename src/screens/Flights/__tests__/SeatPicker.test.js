import { fireEvent, render, screen } from '@testing-library/react-native';

import SeatPicker from '../SeatPicker';

function renderPicker(props) {
  const onSelect = jest.fn();
  render(
    <SeatPicker
      seatMap={{ rows: [14], columnGroups: ['AB', 'C'], exitRows: [] }}
      addOns={[
        { code: 'seat-a', label: '14A', pricePaise: 35_000 },
        { code: 'seat-b', label: '14B', pricePaise: 0 },
      ]}
      initialsByCode={{}}
      onSelect={onSelect}
      {...props}
    />,
  );
  return onSelect;
}

test('pressing a free seat selects it', () => {
  const onSelect = renderPicker();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Seat 14A, ₹350' }));

  expect(onSelect).toHaveBeenCalledWith('seat-a');
});

test('a seat that is not on sale shows as taken', () => {
  renderPicker();

  expect(screen.getByLabelText('Seat 14C, taken')).toBeOnTheScreen();
});

test('a companion’s seat cannot be chosen', () => {
  renderPicker({ initialsByCode: { 'seat-b': 'MN' } });

  expect(screen.getByRole('checkbox', { name: 'Seat 14B, chosen for MN' })).toBeDisabled();
});
