import { aperture } from 'ramda';
import { sessionHeadline } from '../../src/modules/format/sessions';
import { describeSession } from '../../src/modules/oneRun/laps/describeSession';
import { legs, run, START } from './builders';
import { openOnly } from './phone';

const activitiesOf = (boundsSec) =>
  aperture(
    2,
    boundsSec.map((atSec) => START + atSec * 1000),
  );
export const asActivities = (boundsSec) => ({ activities: activitiesOf(boundsSec) });
export const asEvents = (type) => (boundsSec) => ({ events: boundsSec.slice(1, -1).map((atSec) => [type, atSec]) });
export const unmarked = () => ({});

export function entryOf(parts, mark, more = {}) {
  const { fields, boundsSec } = legs(...parts);
  return run({ ...fields, ...mark(boundsSec), ...more });
}

export const open = async (...args) => (await openOnly(entryOf(...args))).detail;
export const headlineOf = ({ session }) =>
  session &&
  Object.values(sessionHeadline(describeSession(session), 'km'))
    .filter(Boolean)
    .join(', ');
export const repeated = (count, ...parts) => Array(count).fill(parts).flat();
