import { showToast } from '@/contexts/overlays';
import type { DevHandle } from '../browser/handle';
import { TEST_LOGINS, TEST_PASSWORD } from '../server/testLogins';

export function CloudControls({ services }: DevHandle) {
  async function signIn(email: string) {
    try {
      await services.cloud?.signIn(email, TEST_PASSWORD);
    } catch {
      showToast({
        tone: 'danger',
        message: 'Sign-in failed. Wait for "Emulators ready" in the terminal.',
      });
    }
  }

  return (
    <fieldset>
      <legend>Sign in to the sample workshop on the emulators</legend>
      {Object.values(TEST_LOGINS).map(({ email }) => (
        <button key={email} onClick={() => signIn(email)}>
          {email}
        </button>
      ))}
    </fieldset>
  );
}
