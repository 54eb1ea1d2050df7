import { useApp } from '@/contexts/appContext';
import { DELETE_ACCOUNT, DELETE_WORKSHOP, LEAVE_WORKSHOP } from '@/domain/server/teamCallables';
import { useAccountManager, useCloud } from '@/hooks/useAccount';
import { eraseSlot, getActiveSlot } from '@/store/account/slots';

/** The ways in which a user gives up a workshop on their own initiative. */
export function useMembershipExit() {
  const { workshops } = useApp();
  const cloud = useCloud();
  const accountManager = useAccountManager();

  async function endMembership(callable: typeof LEAVE_WORKSHOP, workshopId: string) {
    await cloud.call(callable, { workshopId });
    const activeSlot = getActiveSlot(workshops);
    if (activeSlot?.account?.workshopId === workshopId) {
      await eraseSlot(workshops, activeSlot);
    }
    await accountManager.refresh();
    // The sync loop may have detected the removal first and reported it as unexpected.
    await accountManager.dismissNotice();
  }

  return {
    leaveWorkshop: (workshopId: string) => endMembership(LEAVE_WORKSHOP, workshopId),
    deleteWorkshop: (workshopId: string) => endMembership(DELETE_WORKSHOP, workshopId),
    async deleteAccount() {
      await cloud.call(DELETE_ACCOUNT, {});
      await accountManager.signOut({ erase: 'all' });
    },
  };
}
