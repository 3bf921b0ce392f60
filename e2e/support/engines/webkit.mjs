// WebKitGTK's MiniBrowser, driven by WebDriver. It has no headless mode, so it gets a virtual screen of its own.
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { dirname, join, resolve } from 'node:path';

import { expect } from '@playwright/test';

const SETTINGS = {
  // Full screen needs a window manager.
  'openbox/rc.xml': `<openbox_config xmlns="http://openbox.org/3.4/rc"><applications>
    <application class="*"><decor>no</decor><maximized>yes</maximized></application>
  </applications></openbox_config>`,
  // The toolbar would keep the window wider than a phone.
  'gtk-3.0/gtk.css': '* { min-width: 0; padding: 0; margin: 0; }',
};

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Under WebDriver, WebKit allows the camera unasked, and has no command to refuse it. */
function refuseCamera() {
  MediaDevices.prototype.getUserMedia = () => Promise.reject(new DOMException('Refused.', 'NotAllowedError'));
}

export async function startWebKit(programs, { viewport, deviceScaleFactor, permissions, locale }) {
  for (const [name, text] of Object.entries(SETTINGS)) {
    mkdirSync(dirname(join(programs.folder, name)));
    writeFileSync(join(programs.folder, name), text);
  }
  const screen = `${viewport.width * deviceScaleFactor}x${viewport.height * deviceScaleFactor}x24`;
  const screenArgs = ['-displayfd', '1', '-nolisten', 'tcp', '-screen', '0', screen];
  const [, display] = await programs.start('Xvfb', screenArgs, { ready: /^(\d+)\n/m });
  const env = {
    DISPLAY: `:${display}`,
    GDK_BACKEND: 'x11',
    GDK_SCALE: deviceScaleFactor,
    LC_ALL: 'C.UTF-8',
    LANGUAGE: locale.replace('-', '_'),
    DBUS_SESSION_BUS_ADDRESS: 'disabled:',
    // Listing the codecs takes seconds, so the list is kept between tests.
    GST_REGISTRY: resolve('.cache/gstreamer.bin'),
  };
  await programs.start('openbox', ['--startup', 'echo managing'], { env, ready: /managing/ });
  const port = await freePort();
  await programs.start('WebKitWebDriver', [`--port=${port}`], { env });

  async function request(path, body) {
    const post = body && { method: 'POST', body: JSON.stringify(body) };
    const response = await fetch(`http://127.0.0.1:${port}${path}`, post);
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  await expect(() => request('/status')).toPass({ intervals: [50] });
  const args = ['--automation', '--enable-mock-capture-devices=true', '--enable-media-stream=true'];
  const { sessionId } = await request('/session', {
    capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': { args }, timeouts: { script: null } } },
  });
  const send = (path, body) => request(`/session/${sessionId}${path}`, body);
  const evaluate = (expression) => send('/execute/sync', { script: `return ${expression}`, args: [] });

  return {
    initScript: permissions.includes('camera') ? null : refuseCamera,
    /** The X display, for a test that sends keys to the browser itself. */
    display: env.DISPLAY,
    goto: (url) => send('/url', { url }),
    reload: () => send('/refresh', {}),
    evaluate,
    act: (source) => send('/actions', { actions: [source] }),
    screenshot: () => send('/screenshot'),
    async setFiles(expression, files) {
      const [element] = Object.values(await evaluate(expression));
      await send(`/element/${element}/value`, { text: files.join('\n') });
    },
  };
}
