import type { Failure } from '../../../interfaces/health';
import { HealthError, StorageError } from './errors';

export function failureOf(error: unknown): Failure {
  if (error instanceof HealthError) return error.failure;
  return error instanceof StorageError ? 'storage' : 'app';
}

/** A locked phone or failing storage would fail every other read too. */
export const failsEverything = (failure: Failure | null): boolean => failure === 'locked' || failure === 'storage';

/** Puts a caught error and its cause in the device's console, and tells what kind of failure it is. */
export function logFailure(doing: string, error: unknown): Failure {
  console.error(`Failed while ${doing}:`, error, (error as Error | null)?.cause ?? '');
  return failureOf(error);
}
