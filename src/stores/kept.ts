import { computed } from 'mobx';

/** A computed value that stays cached while nothing observes it, so that going back to a screen does not compute it again. */
export const kept = computed({ keepAlive: true });
