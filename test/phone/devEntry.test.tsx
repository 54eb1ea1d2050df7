import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the dev phone entry mounts', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../dev/phone');
  const [, provideRoot] = registerComponent.mock.lastCall;
  const Root = provideRoot();

  render(<Root />);

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeVisible();
});
