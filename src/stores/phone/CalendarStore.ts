import { makeAutoObservable, observableStruct } from 'mobx';
import type { CalendarStyle, Ports } from '../../interfaces/ports';
import type { Day } from '../../interfaces/run';
import { localTimeOnPhone } from '../../modules/basics/calendar/timeZones';
import { cached } from '../cached';

const MINUTE_MS = 60_000;

/** The time, and the phone's calendar settings. */
export class CalendarStore {
  nowMs: number;
  style: CalendarStyle;

  constructor(private readonly ports: Pick<Ports, 'clock' | 'system'>) {
    this.nowMs = ports.clock.nowMs();
    this.style = ports.system.calendarStyle();
    makeAutoObservable<this, 'ports'>(this, { ports: false, style: observableStruct, today: cached });
  }

  get today(): Day {
    return localTimeOnPhone(this.nowMs, this.style.timeZone).day;
  }

  update(): void {
    this.nowMs = this.ports.clock.nowMs();
    this.style = this.ports.system.calendarStyle();
  }

  /** Updates on each full minute, as no event tells of midnight or of a new zone. Returns the function that stops it. */
  follow(): () => void {
    const { clock } = this.ports;
    let cancel: () => void;
    const tick = () => {
      this.update();
      cancel = clock.after(MINUTE_MS - (this.nowMs % MINUTE_MS), tick);
    };
    tick();
    return () => cancel();
  }
}
