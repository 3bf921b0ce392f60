// The installed Firefox, driven by WebDriver BiDi, which is built into it.
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import WebSocket from 'ws';

import { findProgram } from '../../../scripts/chromium.mjs';

const [ALLOW, BLOCK] = [1, 2];

const preferences = ({ permissions, locale, firefoxPrefs }) => ({
  'intl.accept_languages': locale,
  'media.navigator.streams.fake': true,
  'media.navigator.permission.disabled': permissions.includes('camera'),
  'permissions.default.camera': permissions.includes('camera') ? ALLOW : BLOCK,
  'permissions.default.microphone': permissions.includes('microphone') ? ALLOW : BLOCK,
  'full-screen-api.transition-duration.enter': '0 0',
  'full-screen-api.transition-duration.leave': '0 0',
  'toolkit.legacyUserProfileCustomizations.stylesheets': true,
  // Spare processes only cost time.
  'dom.ipc.processPrelaunch.enabled': false,
  'browser.newtab.preload': false,
  // Its own services get a proxy with no address, so they reach nothing. It is not used for localhost.
  'network.proxy.type': 1,
  'network.dns.disabled': true,
  ...firefoxPrefs,
});

async function connect(address) {
  const socket = new WebSocket(address);
  await once(socket, 'open');
  const waiting = new Map();
  let lastId = 0;
  socket.on('message', (text) => {
    const { id, result, error, message } = JSON.parse(text);
    if (error) waiting.get(id)?.reject(new Error(`${error}: ${message}`));
    else waiting.get(id)?.resolve(result);
    waiting.delete(id);
  });
  socket.on('error', (error) => waiting.forEach(({ reject }) => reject(error)));
  return (method, params) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, { resolve, reject });
      socket.send(JSON.stringify({ id: lastId, method, params }));
    });
}

export async function startFirefox(programs, options) {
  const lines = Object.entries(preferences(options)).map((pair) => `user_pref(${JSON.stringify(pair).slice(1, -1)});`);
  writeFileSync(join(programs.folder, 'user.js'), lines.join('\n'));
  // The window would otherwise stay wider than a phone, in full screen too.
  mkdirSync(join(programs.folder, 'chrome'));
  writeFileSync(join(programs.folder, 'chrome/userChrome.css'), '* { min-width: 0 !important; }');
  const { viewport, deviceScaleFactor } = options;
  const [, address] = await programs.start(
    findProgram('FIREFOX', ['firefox-esr', 'firefox']),
    ['--headless', '--no-remote', '--remote-debugging-port=0', '--profile', programs.folder, 'about:blank'],
    {
      env: { MOZ_HEADLESS_WIDTH: viewport.width, MOZ_HEADLESS_HEIGHT: viewport.height },
      ready: /BiDi listening on (ws:\S+)\s/,
    },
  );
  const send = await connect(`${address}/session`);
  await send('session.new', { capabilities: {} });
  const { context } = await send('browsingContext.create', { type: 'tab' });

  async function evaluate(expression) {
    const answer = await send('script.evaluate', { expression, target: { context }, awaitPromise: true });
    if (answer.exceptionDetails) throw new Error(answer.exceptionDetails.text);
    return answer.result;
  }
  async function resize(size) {
    await send('emulation.setScreenSettingsOverride', { contexts: [context], screenArea: size });
    await send('browsingContext.setViewport', { context, viewport: size, devicePixelRatio: deviceScaleFactor });
  }
  await resize(viewport);

  return {
    resize,
    goto: (url) => send('browsingContext.navigate', { context, url, wait: 'complete' }),
    reload: () => send('browsingContext.reload', { context, wait: 'complete' }),
    evaluate: async (expression) => (await evaluate(expression)).value,
    act: (source) => send('input.performActions', { context, actions: [source] }),
    screenshot: async () => (await send('browsingContext.captureScreenshot', { context })).data,
    async setFiles(expression, files) {
      const { sharedId } = await evaluate(expression);
      await send('input.setFiles', { context, element: { sharedId }, files });
    },
  };
}
