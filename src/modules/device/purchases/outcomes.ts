import type * as Iap from 'expo-iap';
import type { PurchaseOutcome, StoreProblem } from '../../../interfaces/purchases';

type ErrorCode = `${Iap.ErrorCode}`;

const PROBLEMS: Partial<Record<ErrorCode, StoreProblem>> = {
  'connection-closed': 'unreachable',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'query-product': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-timeout': 'unreachable',
  'iap-not-available': 'restricted',
  'item-unavailable': 'notListed',
  'sku-not-found': 'notListed',
};

const OUTCOMES: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'awaitingApproval',
  pending: 'awaitingApproval',
};

export const codeOf = (error: unknown): ErrorCode => (error as { code?: ErrorCode } | null)?.code ?? 'unknown';

export const problemOf = (error: unknown): StoreProblem => PROBLEMS[codeOf(error)] ?? 'error';

export const outcomeOf = (error: unknown): PurchaseOutcome => OUTCOMES[codeOf(error)] ?? problemOf(error);
