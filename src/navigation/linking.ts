import type { LinkingOptions } from '@react-navigation/native';
import { isFileUrl } from '@/domain/slicer/fileUrl';
import { ROUTES } from './routes';
import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['layerworth://'],
  filter: url => !isFileUrl(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Calculator: 'calculator',
          Orders: 'orders',
          Stock: 'stock',
          More: 'more',
        },
      },
      ...Object.fromEntries(Object.entries(ROUTES).map(([name, { path }]) => [name, path])),
    },
  },
};
