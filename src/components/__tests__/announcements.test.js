import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../utils/toast';
import Notice from '../Notice';
import ToastHost from '../ToastHost';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('an error notice is spoken with its title', () => {
  render(
    <Notice tone="error" title="Not paid.">
      Try again in {5} minutes.
    </Notice>,
  );

  expect(announceForAccessibility.mock.calls).toEqual([['Not paid. Try again in 5 minutes.']]);
});

test('an informative notice is not spoken', () => {
  render(<Notice tone="info">Prices include all taxes.</Notice>);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});

test('a toast is spoken', async () => {
  render(<ToastHost />);

  await act(async () => showToast('Markup saved'));

  expect(announceForAccessibility.mock.calls).toEqual([['Markup saved']]);
});
