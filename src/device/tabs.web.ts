import type { tabs as PhoneTabs } from './tabs';

const channel = new BroadcastChannel('eyekit');

export const tabs: typeof PhoneTabs = {
  tell: (news, names = []) => channel.postMessage({ news, names }),
  on: (news, listener) => channel.addEventListener('message', ({ data }) => data.news === news && listener(data.names)),
};
