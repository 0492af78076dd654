import type { RootStore } from '../src/stores/RootStore';
import { describeTabs } from './buildReport';

/** What the app shows of its stored data. A release saves this, and later ones must show at least the same. */
export async function describeStored(app: RootStore, openedId: string) {
  const detail = app.openRun(openedId);
  await detail.load();
  const { run, avgHr, splits, form, outline } = detail;
  const { notifyBests, notifyWasOffered } = app.settings;
  return {
    ...describeTabs(app),
    zones: app.paceHeart.zones,
    shoes: app.shoes.wear.map(({ shoe, ...wear }) => ({
      ...wear,
      shoe: { ...shoe, isDefault: app.shoes.draftOf(shoe).isDefault, isRetired: shoe.retiredDay !== null },
    })),
    leftOut: app.bests.withStanding('leftOut').map(({ id }) => id),
    labels: app.runs.visible.map((each) => app.labels.editOf(each)),
    goalsM: [app.goals.distanceOf('week'), app.goals.distanceOf('year')],
    nextRace: app.race.next,
    corrections: app.runs.all.map(({ id, correction, standing }) => ({
      ...app.recordings.marks.get(id),
      ...correction,
      isCounted: standing !== 'notCounted',
    })),
    zoneLimits: app.zones.limits,
    notifications: { notifyBests, notifyWasOffered },
    opened: { id: run?.id, avgHr, splits, form, routeWidthM: outline?.widthM },
  };
}
