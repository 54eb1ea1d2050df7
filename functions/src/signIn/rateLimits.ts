import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import type { IncomingMessage } from 'node:http';
import { Refusal } from '@/domain/refusal';
import { computeSha256 } from '../sha256';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

const RATE_LIMITS = {
  codesPerAddressHourly: { maxCount: 5, windowMs: HOUR_MS },
  codesPerAddressDaily: { maxCount: 10, windowMs: DAY_MS },
  codesPerIp: { maxCount: 30, windowMs: HOUR_MS },
  passkeyChallengesPerIp: { maxCount: 120, windowMs: HOUR_MS },
  invitationMailsPerUser: { maxCount: 50, windowMs: DAY_MS },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts one request by `subject` in a sliding window. Throws a `Refusal` if the window is full. */
export async function enforceRateLimit(
  firestore: Firestore,
  limitName: RateLimitName,
  subject: string,
  now: number,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const ref = firestore.collection('rateLimits').doc(computeSha256(`${limitName}:${subject}`));
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(ref);
    const timestamps: number[] = snapshot.get('timestamps') ?? [];
    const recentTimestamps = timestamps.filter(timestamp => timestamp > now - windowMs);
    if (recentTimestamps.length >= maxCount) {
      throw new Refusal('signIn:errors.rateLimited');
    }
    transaction.set(ref, {
      timestamps: [...recentTimestamps, now],
      expiresAt: Timestamp.fromMillis(now + windowMs),
    });
  });
}

/** Google's proxy appends the peer address to X-Forwarded-For; earlier entries can be forged. */
export async function enforceIpRateLimit(
  firestore: Firestore,
  limitName: RateLimitName,
  request: IncomingMessage,
  now: number,
): Promise<void> {
  const ipAddress = String(request.headers['x-forwarded-for'] ?? '')
    .split(',')
    .at(-1)
    ?.trim();
  if (ipAddress) {
    await enforceRateLimit(firestore, limitName, ipAddress, now);
  }
}
