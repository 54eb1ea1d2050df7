import { visibleRow } from '@/domain/access/reading';
import { freshLink } from '@/store/replicaState';
import { generateWorkshop } from '../../dev/workshops/generate';

/** Opens the sample workshop as a member with `access` would have it, without a server. */
export async function loadWorkshopAsMember(page, access) {
  const link = freshLink({ workshopId: 'sample', userId: 'member', access }, 'download');
  const rows = generateWorkshop('sample', 1, Date.now())
    .map(({ kind, row }) => ({ kind, row: visibleRow(link, kind, row) }))
    .filter(({ row }) => row !== undefined);
  const memberWorkshop = { account: null, rows, state: { plan: 'webTeam', link } };
  await page.evaluate(async workshop => {
    const { workshops } = await window.layerworth;
    await workshops.add(workshop, workshops.current.getState().activeId);
  }, memberWorkshop);
}
