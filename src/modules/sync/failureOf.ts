import type { SyncFailure } from '../../interfaces/health';
import { StorageError } from '../database/Database';
import { isPhoneLocked } from '../health/failures';

export function failureOf(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storage';
  return isPhoneLocked(error) ? 'locked' : 'health';
}
