import type { Clock } from '../../../interfaces/ports';

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  nextTurn: () => new Promise((resolve) => setTimeout(resolve)),
  after(delayMs, call) {
    const timer = setTimeout(call, delayMs);
    return () => clearTimeout(timer);
  },
};
