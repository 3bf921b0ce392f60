import { page } from './page';

const tabs = new BroadcastChannel('eyekit/restart');
const restartTab = () => location.replace(page.linkPrefix);
tabs.onmessage = restartTab;

/** Other tabs restart too, or they would go on showing what they hold, and could store it again. */
export async function restartApp(): Promise<void> {
  tabs.postMessage(null);
  restartTab();
}
