import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { addAuthenticator } from '../authenticator.mjs';
import { giveTorch } from '../drawnCamera.mjs';
import { watchPolicy } from '../policy.mjs';
import { AT_ONCE, CONFIRMATIONS, createLedger, IN_TIME, LOCKED_ROUTES, STARTERS, STOPPERS } from './invariants.mjs';
import { installProbe } from './probe.mjs';

export const PATIENCE_MS = 30_000;
const SETTLING_LOOKS = 8;

/** The app restarts itself, and Back may lead to an earlier load. Either can cut a call short. */
export function unlessNavigating(error) {
  if (!/context was destroyed|navigation|ERR_ABORTED|Not attached/.test(error.message)) throw error;
}

/** Holds a walk's dice, its view of the page and its trail. `act` does one action and checks the invariants. */
export async function createWalker(page, seed) {
  const ledger = createLedger();
  const faults = await watchPolicy(page);
  page.on('pageerror', (error) => faults.push(error.stack || error.message));
  await page.exposeFunction('reportConfirmation', ledger.confirm);
  await giveTorch(page);
  await page.addInitScript(installProbe, {
    confirmations: CONFIRMATIONS,
    lockedRoutes: LOCKED_ROUTES,
    starters: STARTERS,
    stoppers: STOPPERS,
  });

  let throws = 0;
  const random = () => createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;

  const walker = {
    page,
    ledger,
    session: await page.context().newCDPSession(page),
    authenticator: await addAuthenticator(page),
    /** What the walk has done to the device. */
    device: { full: false, recognises: true, camera: true },
    /** The latest look at the page. */
    view: null,
    trail: [],
    /** How many actions ended on each route. */
    reached: {},
    /** How many ended in each state that an invariant is about. */
    met: { torchLit: 0, recording: 0, lockOn: 0, full: 0 },
    random,

    pick(items, weightOf = () => 1) {
      const weights = items.map(weightOf);
      let left = random() * weights.reduce((sum, weight) => sum + weight, 0);
      return items.find((_, index) => (left -= weights[index]) < 0);
    },

    async check() {
      const deadlineMs = Date.now() + PATIENCE_MS;
      for (let unsettled = 0; ; await sleep(30)) {
        const view = await page.evaluate(() => window.probe.look()).catch(unlessNavigating);
        if (!view) continue;
        walker.view = view;
        const broken = (invariants) => invariants.map((invariant) => invariant(view)).find(Boolean);
        const [wrong, awaited] = [broken(AT_ONCE), broken(IN_TIME)];
        const fault =
          faults[0] ||
          ledger.check(view) ||
          (wrong && ++unsettled > SETTLING_LOOKS && wrong) ||
          (Date.now() > deadlineMs && awaited);
        if (fault) throw new Error(fault);
        if (!wrong && !awaited) return;
      }
    },

    async act(description, action) {
      walker.trail.push(`${walker.trail.length + 1}. ${walker.view?.route ?? 'start'}: ${description}`);
      await action().catch(unlessNavigating);
      await walker.check();
      walker.reached[walker.view.route] = (walker.reached[walker.view.route] ?? 0) + 1;
      for (const state in walker.met) walker.met[state] += walker.view[state];
    },
  };
  return walker;
}
