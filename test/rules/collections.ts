import { MEMBERS } from './actors';

/**
 * One row per collection that is not a record kind: a document in it, the data that the
 * matrix tries to write, and the operations allowed per actor. Everything else must be denied.
 */
export const COLLECTIONS = [
  { path: 'workshops/{workshopId}', data: { plan: 'pro' } },
  {
    path: 'workshops/{workshopId}/sync/pulse',
    allowed: Object.fromEntries(MEMBERS.map(actor => [actor, ['get']])),
  },
  { path: 'workshops/{workshopId}/deviceLogs/{id}' },
  { path: 'workshops/{workshopId}/notificationDeliveries/{id}' },
  { path: 'workshops/{workshopId}/notificationQueue/{id}' },
  { path: 'workshops/{workshopId}/notificationSignals/{id}' },
  { path: 'users/{ownerId}', data: { name: 'Owner' }, allowed: { owner: ['get', 'update'] } },
  {
    path: 'users/{ownerId}/devices/{id}',
    data: { pushToken: 'token', mutedKinds: ['lowStock'] },
    allowed: { owner: ['get', 'list', 'create', 'update', 'delete'] },
  },
  { path: 'passkeyChallenges/{id}' },
  { path: 'passkeys/{id}' },
  { path: 'purchases/{id}' },
  { path: 'rateLimits/{id}' },
  { path: 'signInCodes/{id}' },
  { path: 'workshopDeletions/{id}' },
];
