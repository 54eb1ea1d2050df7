import { getAdminApp } from '../../dev/server/admin';
import { PROJECT_ID } from '../../dev/server/project';
import { createFunctions } from '../../functions/src/createFunctions';
import { callFunction } from '../support/emulators';
import { ACTORS, createActors } from './actors';
import { buildCallableRequest, CALLABLES } from './callables';

/** Resolves to 'OK', the key of a refusal, or an error status. */
async function getCallResult(user, name, request) {
  try {
    await callFunction(user, { name }, request);
    return 'OK';
  } catch (error) {
    return error.status === 'FAILED_PRECONDITION' ? error.textKey : error.status;
  }
}

function getExpectedDenial(row, actor) {
  if (actor === 'signedOut') {
    return 'UNAUTHENTICATED';
  }
  return row.deniedResults?.[actor] ?? row.deniedResult ?? 'PERMISSION_DENIED';
}

describe.each(Object.entries(CALLABLES))('%s', (name, row) => {
  let fixture;
  beforeAll(async () => {
    fixture = await createActors();
  });

  const readPulse = () => fixture.workshop.database.read(async reader => reader.pulse);

  for (const actor of ACTORS.filter(candidate => !row.allowed.includes(candidate))) {
    test(`${actor} is denied and changes nothing`, async () => {
      const request = await buildCallableRequest(name, fixture);
      const pulseBefore = await readPulse();

      const result = await getCallResult(fixture.users[actor], name, request);

      expect(result).toBe(getExpectedDenial(row, actor));
      expect(await readPulse()).toEqual(pulseBefore);
    });
  }

  test.each(row.allowed)('%s is allowed', async actor => {
    const request = await buildCallableRequest(name, fixture);

    expect(await getCallResult(fixture.users[actor], name, request)).toBe(
      row.allowedResult ?? 'OK',
    );
  });
});

test('every function that is reachable over HTTP has a row in CALLABLES', () => {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  const exportedNames = Object.entries(createFunctions(getAdminApp(), {}))
    .filter(([, { __endpoint }]) => 'callableTrigger' in __endpoint || 'httpsTrigger' in __endpoint)
    .map(([name]) => name);

  expect(Object.keys(CALLABLES).sort()).toEqual(exportedNames.sort());
});
