import { update } from '@/domain/records/change';
import { createWorkshop } from '../../dev/server/fixtures';
import { expect, seed, storedRecords } from '../support/app';
import { test } from '../support/cloudApp';
import { client } from '../support/records';

const WIDE = { viewport: { width: 1280, height: 800 } };

function setOffline(pages, isOffline) {
  return Promise.all(pages.map(page => page.context().setOffline(isOffline)));
}

test('offline edits to different fields of a record both survive', async ({ openDevice }) => {
  const workshop = await createWorkshop();
  await workshop.saveChanges([client('ada')]);
  const phone = await openDevice(workshop.owner);
  const desktop = await openDevice(await workshop.addMember('coowner'), WIDE);

  await setOffline([phone, desktop], true);
  await seed(phone, [update('client', 'ada', { phone: '555 0100' })]);
  await seed(desktop, [update('client', 'ada', { email: 'ada@example.com' })]);
  await setOffline([phone, desktop], false);

  for (const page of [phone, desktop]) {
    await expect
      .poll(() => storedRecords(page, 'client'))
      .toMatchObject([{ phone: '555 0100', email: 'ada@example.com' }]);
  }
});
