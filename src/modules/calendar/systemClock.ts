import moment from 'moment';
import type { Clock } from '../../interfaces/ports';
import { DAY_FORMAT } from './days';

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  dayOf: (timeMs) => moment(timeMs).format(DAY_FORMAT),
  after(delayMs, call) {
    const timer = setTimeout(call, delayMs);
    return () => clearTimeout(timer);
  },
};
