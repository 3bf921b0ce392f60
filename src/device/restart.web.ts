import { page } from './page';
import { tabs } from './tabs';

let restarting = false;

function restartTab() {
  restarting = true;
  // A page that is just closing steps back in the history, which can cancel this.
  addEventListener('popstate', restartTab);
  location.replace(page.linkPrefix);
}
tabs.on('restart', restartTab);

/** Other tabs restart too, or they would go on showing what they hold, and could store it again. */
export async function restartApp(): Promise<void> {
  tabs.tell('restart');
  restartTab();
}

/** The app's own restart never asks, since it must empty every tab. */
export function askBeforeReload(): () => void {
  const ask = (event: Event) => void (restarting || event.preventDefault());
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
