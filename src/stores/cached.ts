import { computed, type IComputedValue } from 'mobx';

/** A computed value that stays cached while nothing observes it, so that going back to a screen does not compute it again. */
export const cached = computed({ keepAlive: true });

/** The same, outside a class's own fields. */
export const cachedValue = <T>(compute: () => T): IComputedValue<T> => computed(compute, { keepAlive: true });
