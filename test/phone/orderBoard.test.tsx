import { fireEvent, screen, within } from '@testing-library/react-native';
import { order } from '../support/records';
import { launchApp } from './support/phoneApp';

// Reanimated's own mock lacks `useFrameCallback`, and its scroll offset has no `get`.
jest.mock('react-native-reanimated', () => {
  const reanimatedMock = require('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    useFrameCallback: () => ({ setActive: jest.fn() }),
    useScrollOffset: () => reanimatedMock.useSharedValue(0),
  };
});

test('the board shows an order in the column of its status', async () => {
  await launchApp({
    initialUrl: 'layerworth://orders',
    changes: [order('order', 7, { status: 'quoted' })],
  });

  fireEvent.press(await screen.findByLabelText('Show as a board'));

  const column = await screen.findByLabelText('Quoted');
  expect(await within(column).findByTestId('order-card-7')).toBeOnTheScreen();
});
