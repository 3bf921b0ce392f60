/** Runs in the page before the app. It watches, and `window.probe.look()` tells what the invariants need to know. */
export function installProbe({ confirmations, lockedRoutes, starters, stoppers }) {
  // Headless Chromium has no print window to close.
  if (window !== top) return void (window.print = () => dispatchEvent(new Event('afterprint')));

  const CONTROLS = 'button, input, textarea, a[href], [role=button], [role=radio], [role=switch], [role=checkbox]';
  const all = (selector, within = document) => [...within.querySelectorAll(selector)];
  // A row's caption describes it, and is no part of its name.
  const nameOf = ({ ariaLabel, textContent, ariaDescribedByElements: captions }) =>
    ariaLabel ?? textContent.replace(captions?.[0]?.textContent ?? '', '');
  const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));

  const isFull = () => 'full' in localStorage;

  let authenticated = false;
  for (const method of ['create', 'get']) {
    const ask = navigator.credentials[method].bind(navigator.credentials);
    navigator.credentials[method] = (options) => ask(options).then((key) => ((authenticated = true), key));
  }
  document.addEventListener('visibilitychange', () => (authenticated &&= document.visibilityState === 'visible'));

  const confirmed = new WeakSet();
  function noteConfirmation({ target, key = 'Enter' }) {
    const [button, dialog] = [target.closest?.('button'), target.closest?.('[aria-modal]')];
    if (!button || !dialog || confirmed.has(dialog) || !['Enter', ' '].includes(key)) return;
    if (!confirmations.includes(nameOf(button))) return;
    confirmed.add(dialog);
    window.reportConfirmation(nameOf(button), dialog.textContent);
    // A deletion that fails can be confirmed again.
    setTimeout(() => confirmed.delete(dialog), 1000);
  }
  for (const type of ['click', 'keydown']) addEventListener(type, noteConfirmation, true);

  // Only a first tap or a key asks for anything. A second tap may repeat the first, and do nothing else.
  let [asked, secondPress, lastPressed, lastLift, isSecond] = [false, null, null, null, false];
  let lastRoute;
  const noteLift = ({ timeStamp, changedTouches: [touch] }) => (lastLift = isSecond ? null : { timeStamp, touch });
  addEventListener('touchend', noteLift, true);
  addEventListener(
    'touchstart',
    ({ timeStamp, changedTouches: [{ pageX, pageY }] }) => {
      isSecond =
        timeStamp - lastLift?.timeStamp <= 250 && pageX === lastLift.touch.pageX && pageY === lastLift.touch.pageY;
      if (!isSecond) lastPressed = null;
    },
    true,
  );
  function notePress({ target, type, key }) {
    const control = target.closest?.('button, [role=radio], [role=switch], [role=checkbox]');
    if (type === 'keydown') isSecond = false;
    if (key === ' ' && lastRoute === 'reflex') asked = true;
    if (!control || control.tabIndex < 0 || (type === 'keydown' && !['Enter', ' '].includes(key))) return;
    const name = nameOf(control);
    if (isSecond && lastPressed && name !== lastPressed) secondPress = name;
    if (isSecond && lastPressed) return;
    lastPressed = name;
    if (starters.includes(name)) asked = true;
    else if (stoppers.includes(name)) asked = false;
  }
  for (const type of ['click', 'keydown']) addEventListener(type, notePress, true);

  // A recording's log is written before its video begins, and tells its id.
  let latestId;
  let recorder;
  const begun = new Set();
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    latestId = /^logs\/(.+)\.json$/.exec(key)?.[1] ?? latestId;
    const request = put.call(this, value, key);
    // Chromium takes up to 30 s to notice a lowered quota. This fails as it then does: at the transaction's end.
    if (isFull() && ['files', 'rows'].includes(this.name)) {
      Object.defineProperty(this.transaction, 'error', { value: new DOMException('Full', 'QuotaExceededError') });
      request.addEventListener('success', () => {
        try {
          this.transaction.abort();
        } catch {
          // It has ended already.
        }
      });
    }
    return request;
  };
  const { start } = MediaRecorder.prototype;
  MediaRecorder.prototype.start = function (...rest) {
    recorder = this;
    const id = latestId;
    let first = true;
    this.addEventListener('dataavailable', ({ data }) => {
      if (data.size === 0 || !first) return;
      first = false;
      if (!isFull()) begun.add(id);
    });
    start.apply(this, rest);
  };

  /** A stage has no address, so this asks the navigator, through React's tree. */
  function navigationState(fiber) {
    for (; fiber; fiber = fiber.sibling) {
      const state = fiber.memoizedProps?.navigation?.getState?.() ?? navigationState(fiber.child);
      if (state) return state;
    }
  }

  let database;
  async function readStorage() {
    // Opening it before the app has would make it without its stores.
    while (!database && !(await indexedDB.databases()).some(({ version }) => version >= 2));
    database ??= await result(indexedDB.open('eyekit'));
    const reading = database.transaction(['files', 'rows']);
    const table = reading.objectStore('rows');
    const [files, names, records] = await Promise.all(
      [reading.objectStore('files').getAllKeys(), table.getAllKeys(), table.getAll()].map(result),
    );
    const dataOf = (name) => JSON.parse(records[names.indexOf(name)]?.text ?? '{}').data;
    const rows = names
      .filter((name) => /^(recording|chart|legacy|lesson)\//.test(name))
      .map((row) => {
        const { label, name } = dataOf(row);
        return { key: `eyekit/${row}`, label, title: label ?? name };
      });
    return { files, rows, settings: dataOf('settings') };
  }

  /** Fields that were already there at an earlier look, and so hold what the walk typed or was allowed to see. */
  const knownFields = new WeakSet();
  function privateThings(rows, routes) {
    const fields = all('input').filter((input) => !knownFields.has(input));
    const page = document.body.innerHTML.replace(/ value="[^"]*"/g, '') + fields.map(({ value }) => value);
    // Other labels are the walk's bad text, which it also types elsewhere.
    const labels = rows.map(({ label }) => label).filter((label) => /^(Case [AB]|Old case|Person \d+\.)$/.test(label));
    const pictures = routes.includes('reflexEstimate') ? [] : all('img[src^="blob:"], video[src^="blob:"]');
    return [...labels.filter((label) => page.includes(label)), ...pictures.map(({ localName }) => localName)];
  }

  let controls = [];
  const usable = (element) =>
    !element.disabled && element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]');

  window.probe = {
    async look() {
      await new Promise(requestAnimationFrame);
      const { files, rows, settings } = await readStorage();
      const root = document.getElementById('root') ?? {};
      const container = root[Object.keys(root).find((key) => key.startsWith('__reactContainer'))];
      const state = navigationState(container?.stateNode.current);
      const routes = state?.routes.map(({ name }) => name) ?? ['firstRun'];
      const route = routes.at(-1);
      if (route !== lastRoute && !route.endsWith('Stage')) asked = false;
      lastRoute = route;
      if (!lockedRoutes.includes(route)) authenticated = false;

      const lockOn = files.includes('lock') || settings?.lockEnabled === true;
      const exposed = lockOn && !authenticated ? privateThings(rows, routes) : [];
      if (exposed.length === 0) all('input').forEach((input) => knownFields.add(input));
      for (const id of begun) {
        if (isFull() || files.some((name) => name.startsWith(`videos/${id}`))) begun.delete(id);
      }
      const dialog = all('[aria-modal]').findLast((element) => element.checkVisibility());
      controls = all(CONTROLS, dialog).filter(usable);
      return {
        route,
        routeNames: state?.routeNames,
        inDialog: Boolean(dialog),
        controls: controls.map((element, index) => ({
          index,
          name: nameOf(element),
          role: element.role ?? element.type,
          typed: element.matches('textarea, input:not([type=range])') && !element.readOnly,
        })),
        buttons: all('button').flatMap((button) => (button.checkVisibility() ? [nameOf(button)] : [])),
        alerts: all('[role=alert]').map((alert) => alert.textContent),
        visible: document.visibilityState === 'visible',
        torchLit: window.isTorchLit(),
        recording: recorder?.state === 'recording',
        full: isFull(),
        asked,
        secondPress,
        lockOn,
        exposed,
        rows,
        files,
        unstored: [...begun],
        sizePx: [innerWidth, innerHeight],
      };
    },

    /** Scrolls to a control of the last look, and gives a point on it. */
    aim(index, along) {
      const control = controls[index];
      if (!control?.isConnected) return null;
      control.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const { x, y, width, height } = control.getBoundingClientRect();
      return [x + width * along, y + height / 2];
    },
  };
}
