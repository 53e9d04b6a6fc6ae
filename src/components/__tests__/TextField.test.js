import { render, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import TextField from '../TextField';

test('autoFocus focuses the input after it has mounted, not with it', async () => {
  render(<TextField label="City" autoFocus />);

  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});
