import moment from 'moment';
import type { Clock } from '../../../interfaces/ports';
import { localTimeOfMoment } from '../../basics/calendar/timeZones';

export const systemClock: Clock = {
  nowMs: () => Date.now(),
  localTimeOf: (timeMs) => localTimeOfMoment(moment(timeMs)),
  after(delayMs, call) {
    const timer = setTimeout(call, delayMs);
    return () => clearTimeout(timer);
  },
};
