import { fireEvent, screen } from '@testing-library/react-native';
import { PLA_SPOOL } from '../support/stock';
import { launchApp } from './support/phoneApp';

test('a use beyond the stock is confirmed and recorded through the native sheets', async () => {
  await launchApp({ changes: PLA_SPOOL, initialUrl: 'layerworth://items/pla' });

  fireEvent.press(await screen.findByText('Log use'));
  fireEvent.changeText(screen.getByLabelText('Amount'), '1200');
  fireEvent.press(screen.getByText('Save'));
  fireEvent.press(await screen.findByText('Record shortage'));

  expect(await screen.findByText(/^200 g more was used than received/)).toBeOnTheScreen();
});
