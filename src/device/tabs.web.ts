import type { tabs as PhoneTabs } from './tabs';

const channel = new BroadcastChannel('eyekit');

export const tabs: typeof PhoneTabs = {
  tell: (news) => channel.postMessage(news),
  on: (news, listener) => channel.addEventListener('message', ({ data }) => data === news && listener()),
};
