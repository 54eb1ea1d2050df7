import { screen } from '@testing-library/react-native';
import { createCloud } from '@/api/createCloud';
import { i18next } from '@/i18n';
import { TABS } from '@/navigation/destinations';
import { linking } from '@/navigation/linking';
import { ROUTES } from '@/navigation/routes';
import { generateWorkshop } from '../../dev/workshops/generate';
import { launchApp, services } from './support/phoneApp';

// The sign-in and sync routes exist only with this service. This one is always offline.
services.cloud = createCloud('https://layerworth.invalid', () =>
  Promise.reject(new Error('offline')),
);

const sampleRows = generateWorkshop('sample', 1, Date.now());

/** A route with an `:id` parameter shows the record kind of the same name, as Order does. */
function buildPath(routeName, pattern) {
  const sample = sampleRows.find(({ kind }) => kind === routeName.toLowerCase());
  return pattern.replace(':id', sample?.row.id ?? 'missing');
}

const tabPaths = linking.config.screens.Tabs.screens;
const SCREENS = [
  ...TABS.map(({ name }) => ({ name, path: tabPaths[name] })),
  ...Object.entries(ROUTES).map(([name, { path }]) => ({
    name,
    path: buildPath(name, path),
  })),
];

describe.each([
  { workshop: 'an empty workshop', rows: undefined },
  { workshop: 'the sample workshop', rows: sampleRows },
])('the phone entry with $workshop', ({ rows }) => {
  test.each(SCREENS)('opens $name from its deep link', async ({ name, path }) => {
    await launchApp({ rows, initialUrl: `layerworth://${path}` });

    const mountedScreens = screen.UNSAFE_root.findAll(node => node.props.route?.name === name);
    expect(screen.queryByText(i18next.t('errors.crashTitle'))).toBeNull();
    expect(mountedScreens).not.toHaveLength(0);
  });
});
