import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { GoogleSignIn } from '../../team';

export function createPhoneGoogleSignIn(clientIds: {
  webClientId: string;
  iosClientId: string;
}): GoogleSignIn {
  return {
    flow: 'idToken',
    async requestIdToken() {
      GoogleSignin.configure(clientIds);
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Firebase holds the session. Signing out makes the account chooser appear next time.
      await GoogleSignin.signOut();
      if (response.data.idToken === null) {
        throw new Error(`Google returned no ID token for webClientId ${clientIds.webClientId}`);
      }
      return response.data.idToken;
    },
  };
}
