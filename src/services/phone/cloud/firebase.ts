import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import type { CloudConfig } from '@/api/config';
import { createFirebaseApi, type FirebaseApi } from '@/api/firebaseApi';
import { createFirebaseClient, type FirebaseClient } from '@/api/firebaseClient';
import { keychainStorage } from './keychainStorage';

// The SDK's React Native build exports this function, but its public types omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createPhoneClient(config: CloudConfig): FirebaseClient {
  return createFirebaseClient(config, getReactNativePersistence(keychainStorage));
}

export function createPhoneApi(config: CloudConfig): FirebaseApi {
  return createFirebaseApi(createPhoneClient(config));
}
