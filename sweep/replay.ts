import { action } from 'mobx';
import type { RootStore } from '../src/stores/RootStore';
import type { NodePhone } from '../stand-ins/NodePhone';

/** For an app that has read a whole history and stopped: shows it at another time, with the runs that it had then. */
export function replayOf(phone: NodePhone, app: RootStore) {
  const { stored } = app.recordings;
  return {
    moveTo: action((nowMs: number) => {
      phone.nowMs = nowMs;
      app.calendar.update();
      app.recordings.show(
        stored.filter(({ startMs }) => startMs <= nowMs),
        false,
      );
    }),
    setUnlocked: action((isUnlocked: boolean) => void (app.unlock.unlocked = isUnlocked)),
  };
}
