import { page } from './page';
import { tabs } from './tabs';

const restartTab = () => location.replace(page.linkPrefix);
tabs.on('restart', restartTab);

/** Other tabs restart too, or they would go on showing what they hold, and could store it again. */
export async function restartApp(): Promise<void> {
  tabs.tell('restart');
  restartTab();
}
