import type { Firestore } from 'firebase-admin/firestore';
import { SOLE_ID } from '@/domain/records/kinds';
import type { Invitation } from '@/domain/server/teamCallables';
import { readLiveRow } from '@/domain/sync/authorization';
import { INVITATION_LIFETIME_DAYS, readValidInvitation } from '@/domain/team/invitations';
import { logError } from '../errors';
import { FirestoreWorkshop } from '../firestore/firestoreWorkshop';
import { i18n } from '../i18n';
import type { Server } from '../services';
import { enforceRateLimit } from '../signIn/rateLimits';

interface InvitationKey {
  workshopId: string;
  invitationId: string;
  email: string;
}

/** Resolves to null if the invitation cannot be accepted by `email`. */
function readInvitation(
  firestore: Firestore,
  { workshopId, invitationId, email }: InvitationKey,
  now: number,
): Promise<Invitation | null> {
  return new FirestoreWorkshop(firestore, workshopId).read(async reader => {
    const invitation = await readValidInvitation(reader, invitationId, email, now);
    if (!invitation?.invitedBy) {
      return null;
    }
    const [settings, sender] = await Promise.all([
      readLiveRow(reader, 'settings', SOLE_ID),
      readLiveRow(reader, 'member', invitation.invitedBy),
    ]);
    return {
      workshopId,
      invitationId,
      workshopName: settings?.name ?? '',
      senderName: sender?.name ?? '',
    };
  });
}

export async function listInvitations(
  firestore: Firestore,
  email: string,
  now: number,
): Promise<Invitation[]> {
  const { docs } = await firestore
    .collectionGroup('member')
    .where('fields.email', '==', email)
    .get();
  const keys = docs.flatMap(({ id: invitationId, ref }) => {
    const workshopId = ref.parent.parent?.id;
    return workshopId ? { workshopId, invitationId, email } : [];
  });
  const invitations = await Promise.all(keys.map(key => readInvitation(firestore, key, now)));
  return invitations.filter(invitation => invitation !== null);
}

/** Resolves to whether the mail was sent. The invitation is valid either way. */
export async function sendInvitationMail(
  { firestore, services }: Server,
  key: InvitationKey,
  senderId: string,
  now: number,
): Promise<boolean> {
  const invitation = await readInvitation(firestore, key, now);
  if (!services.mailer || !invitation) {
    return false;
  }
  const { senderName } = invitation;
  const { email } = key;
  try {
    await enforceRateLimit(firestore, 'invitationMailsPerUser', senderId, now);
    await services.mailer.sendMail({
      to: email,
      subject: i18n.t('team:mail.subject'),
      text: i18n.t('team:mail.text', { senderName, email, days: INVITATION_LIFETIME_DAYS }),
    });
    return true;
  } catch (error) {
    logError('sendInvitationMail', error);
    return false;
  }
}
