import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { encodeErrorDetails } from '@/domain/server/callable';

/** Logs the type, code and stack frames of `error`. Its message may quote amounts, so it is omitted. */
export function logError(functionName: string, error: unknown): void {
  const { name, code, message = '', stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  logger.error(`${functionName} failed`, { errorName: name, code, frames });
}

export function convertToHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof HttpsError) {
    return error;
  }
  const details = encodeErrorDetails(error);
  if (!details) {
    logError(functionName, error);
    return new HttpsError('internal', `${functionName} failed`);
  }
  const cause = details.type === 'stop' ? details.reason : details.textKey;
  const isDenied = cause === 'notMember' || cause === 'common:errors.notAllowed';
  return new HttpsError(isDenied ? 'permission-denied' : 'failed-precondition', cause, details);
}
