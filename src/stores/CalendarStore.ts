import { makeAutoObservable, observableStruct } from 'mobx';
import type { CalendarStyle, Ports } from '../interfaces/ports';
import type { Day } from '../interfaces/run';

/** The time and the phone's calendar settings, as of the latest launch, foreground or sync. */
export class CalendarStore {
  nowMs: number;
  today: Day;
  style: CalendarStyle;

  constructor(private readonly ports: Pick<Ports, 'clock' | 'system'>) {
    this.nowMs = ports.clock.nowMs();
    this.today = ports.clock.localTimeOf(this.nowMs).day;
    this.style = ports.system.calendarStyle();
    makeAutoObservable<this, 'ports'>(this, { ports: false, style: observableStruct });
  }

  update(): void {
    const { clock, system } = this.ports;
    this.nowMs = clock.nowMs();
    this.today = clock.localTimeOf(this.nowMs).day;
    this.style = system.calendarStyle();
  }
}
