import AccountScreen from '@/screens/account/AccountScreen';
import SignInScreen from '@/screens/account/SignInScreen';
import SyncScreen from '@/screens/sync/SyncScreen';
import type { Routes } from '../route';

export type CloudParams = {
  Account: undefined;
  SignIn: undefined;
  Sync: undefined;
};

export const cloudRoutes: Routes<CloudParams> = {
  Account: { screen: AccountScreen, path: 'account', title: 'navigation:Account.title' },
  SignIn: { screen: SignInScreen, path: 'sign-in', title: 'account:signIn.title', needs: 'cloud' },
  Sync: { screen: SyncScreen, path: 'sync', title: 'sync:title', needs: 'cloud' },
};
