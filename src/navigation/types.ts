import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { PageParams } from './routes';

export type TabParams = {
  Home: undefined;
  /** Opens the given draft, a blank one with `fresh`, or else the last one. */
  Calculator: { draftId?: string; fresh?: string } | undefined;
  Orders: undefined;
  Stock: { only?: 'low' } | undefined;
  More: undefined;
};

export type StackParams = PageParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

type AllParams = PageParams & TabParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: RouteProp<AllParams, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
