import { fireEvent, screen, within } from '@testing-library/react-native';
import { order } from '../support/records';
import { launchApp } from './support/phoneApp';

test('the board shows an order in the column of its status', async () => {
  await launchApp({
    initialUrl: 'layerworth://orders',
    changes: [order('order', 7, { status: 'quoted' })],
  });

  fireEvent.press(await screen.findByLabelText('Show as a board'));

  const column = await screen.findByLabelText('Quoted');
  expect(await within(column).findByTestId('order-card-7')).toBeOnTheScreen();
});
