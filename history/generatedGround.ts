import { seededRandom } from './random';

/** Where a run goes: a winding loop from the door that a number seeds, or laps of an athletics track. */
export type Ground = number | 'athleticsTrack';

type Place = { eastM: number; northM: number };

const STRAIGHT_M = 84.39;
const BEND_M = 200 - STRAIGHT_M;
const RADIUS_M = BEND_M / Math.PI;
const STADIUM: Place = { eastM: 900, northM: -700 };

function onAthleticsTrack(alongM: number): Place {
  const side = alongM % 400 < 200 ? 1 : -1;
  const inHalfM = alongM % 200;
  const angle = Math.max(0, inHalfM - STRAIGHT_M) / RADIUS_M;
  return {
    eastM: STADIUM.eastM + side * (Math.min(inHalfM, STRAIGHT_M) - STRAIGHT_M / 2 + RADIUS_M * Math.sin(angle)),
    northM: STADIUM.northM - side * RADIUS_M * Math.cos(angle),
  };
}

/** The place at the start and after each step, in metres from the door. */
export function placesOn(ground: Ground, stepsM: readonly number[], distanceM: number): Place[] {
  let alongM = 0;
  if (ground === 'athleticsTrack') return [0, ...stepsM].map((stepM) => onAthleticsTrack((alongM += stepM)));
  const random = seededRandom(-ground);
  const [turn, bend, wiggle] = [random(0, 2 * Math.PI), random(0.3, 1.1), random(0.3, 0.8)];
  const [bendPhase, wiggles] = [random(0, 2 * Math.PI), Math.floor(random(5, 10))];
  let [eastM, northM] = [0, 0];
  return [0, ...stepsM].map((stepM) => {
    const angle = (2 * Math.PI * (alongM + stepM / 2)) / distanceM;
    const heading = turn + angle + bend * Math.sin(2 * angle + bendPhase) + wiggle * Math.sin(wiggles * angle + turn);
    alongM += stepM;
    return { eastM: (eastM += stepM * Math.sin(heading)), northM: (northM += stepM * Math.cos(heading)) };
  });
}
