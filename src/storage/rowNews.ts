import { tabs } from '@/device/tabs';

const listeners: ((names: string[]) => void)[] = [];
const tellListeners = (names: string[]) => listeners.forEach((listener) => listener(names));

tabs.on('rows', tellListeners);

/** Calls back with the names of rows that another tab has changed, or that were changed here behind their store's back. */
export const onRowsChanged = (listener: (names: string[]) => void): void => void listeners.push(listener);

export const tellOtherTabs = (names: string[]): void => tabs.tell('rows', names);

export function tellAllTabs(names: string[]): void {
  tellListeners(names);
  tellOtherTabs(names);
}
