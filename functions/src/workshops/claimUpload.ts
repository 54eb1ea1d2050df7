import { Refusal } from '@/domain/refusal';
import { authorizeSync } from '@/domain/sync/authorization';
import type { WorkshopInfo } from '@/domain/sync/database';
import type { FirestoreWorkshop } from '../firestore/firestoreWorkshop';

type WorkshopDocument = WorkshopInfo & { uploadDeviceId?: string };

/** Resolves to whether `deviceId` is the device whose local records initialize `workshop`. */
export function claimUpload(
  workshop: FirestoreWorkshop,
  userId: string,
  { protocol, deviceId }: { protocol: number; deviceId: string },
  now: number,
): Promise<boolean> {
  return workshop.write(async reader => {
    const { access, pulse } = await authorizeSync(reader, userId, protocol, now);
    if (!access.owner) {
      throw new Refusal('common:errors.notAllowed');
    }
    const info: WorkshopDocument | undefined = await reader.info();
    const isInitialized = info?.uploadDeviceId !== undefined || 'settings' in pulse.kinds;
    if (isInitialized) {
      return { result: info?.uploadDeviceId === deviceId };
    }
    return {
      result: true,
      addWrites: batch => batch.update(workshop.ref, { uploadDeviceId: deviceId }),
    };
  });
}
