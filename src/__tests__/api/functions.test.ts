import { createFunctionsApi } from '@/api/functions';
import { PUSH } from '@/domain/server/syncCallables';

test("one user's request is not sent while another is signed in", async () => {
  const auth = { authStateReady: async () => {}, currentUser: { uid: 'second' } };

  const request = createFunctionsApi({ auth }).call(PUSH, {}, 'first');

  await expect(request).rejects.toThrow('push requires user first');
});
