// Runs in Firefox and WebKit before the app does. It finds elements, holds the clock and reports to `site.mjs`.
import { install } from '@sinonjs/fake-timers';
import { computeAccessibleName, getRole, isInaccessible } from 'dom-accessibility-api';

const report = (kind, name, body) => fetch(`/report?${new URLSearchParams({ kind, name })}`, { method: 'POST', body });

addEventListener('error', ({ error }) => error && report('pageerror', `${error}\n${error.stack}`));
addEventListener('unhandledrejection', ({ reason }) => report('pageerror', `${reason}\n${reason?.stack}`));
// The page's policy stops a request to another origin before it is made.
addEventListener('securitypolicyviolation', ({ blockedURI }) => {
  if (/^https?:/.test(blockedURI)) report('pageerror', `Asked for ${blockedURI}`);
});

/** The browser's own file dialogs are out of a test's reach, so a click that would open one is reported instead. */
function isTakenOver(element) {
  if (element.matches?.('a[download]')) {
    void fetch(element.href).then(async (file) => report('download', element.download, await file.arrayBuffer()));
    return true;
  }
  if (!element.matches?.('input[type=file]')) return false;
  window.driver.fileInput = element;
  void report('filechooser', '');
  return true;
}
const { click, dispatchEvent } = HTMLElement.prototype;
HTMLElement.prototype.click = function () {
  if (!isTakenOver(this)) click.call(this);
};
HTMLElement.prototype.dispatchEvent = function (event) {
  return (event.type === 'click' && isTakenOver(this)) || dispatchEvent.call(this, event);
};

const textOf = (element) => element.textContent.replace(/\s+/g, ' ').trim();

function matches(text, wanted, exact) {
  if (wanted instanceof RegExp) return wanted.test(text);
  return exact ? text === wanted : text.toLowerCase().includes(wanted.toLowerCase());
}

const inside = (parents, selector = '*') => [...new Set(parents.flatMap((at) => [...at.querySelectorAll(selector)]))];

/** Each takes the elements found so far to the next ones, as Playwright's method of the same name does. */
const STEPS = {
  locator: (parents, selector) => inside(parents, selector),
  getByTestId: (parents, id) => inside(parents, `[data-testid="${id}"]`),
  getByRole: (parents, role, { name, exact } = {}) =>
    inside(parents).filter(
      (element) =>
        getRole(element) === role &&
        !element.closest('[aria-hidden=true], [inert]') &&
        !isInaccessible(element) &&
        (name === undefined || matches(computeAccessibleName(element), name, exact)),
    ),
  getByLabel: (parents, text, { exact } = {}) =>
    inside(parents, '[aria-label]').filter((element) => matches(element.getAttribute('aria-label'), text, exact)),
  getByText(parents, text, { exact } = {}) {
    const holds = (element) => !element.matches('script, style') && matches(textOf(element), text, exact);
    return inside(parents, 'body *').filter((element) => holds(element) && ![...element.children].some(holds));
  },
  filter: (found, { hasText = '', visible }) =>
    found.filter((element) => matches(textOf(element), hasText) && visible !== !isVisible(element)),
  nth: (found, index) => [found.at(index)].filter(Boolean),
};

function isVisible(element) {
  const { width, height } = element.getBoundingClientRect();
  return width > 0 && height > 0 && getComputedStyle(element).visibility === 'visible';
}

const shareWithin = (start, length, limit) =>
  Math.max(0, 1 - (Math.max(0, -start) + Math.max(0, start + length - limit)) / length);

const isEnabled = (element) => !element.closest(':disabled, [aria-disabled=true]');

const all = (steps) => steps.reduce((found, [step, ...args]) => STEPS[step](found, ...args), [document]);

function one(steps) {
  const found = all(steps);
  if (found.length > 1) throw new Error(`${found.length} elements match.`);
  return found[0];
}

window.driver = {
  all,
  one,
  count: (steps) => all(steps).length,
  installClock() {
    const timers = ['Timeout', 'Interval'].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
    const toFake = [...timers, 'Date', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame'];
    window.driver.clock = install({ now: Date.now(), toFake, shouldAdvanceTime: true });
  },

  /** Null if there is no such element. */
  stateOf(steps) {
    const element = one(steps);
    if (!element) return null;
    const { x, y, width, height } = element.getBoundingClientRect();
    return {
      box: { x, y, width, height },
      shareInView: shareWithin(x, width, innerWidth) * shareWithin(y, height, innerHeight),
      visible: isVisible(element),
      enabled: isEnabled(element),
      checked: element.checked ?? element.getAttribute('aria-checked') === 'true',
      text: textOf(element),
      value: element.value,
    };
  },

  /** Brings it into view, and gives its middle if a press there would reach it. */
  pressPoint(steps) {
    const element = one(steps);
    if (!element || !isVisible(element) || !isEnabled(element)) return null;
    for (const block of ['nearest', 'center']) {
      element.scrollIntoView({ block, behavior: 'instant' });
      const { x, y, width, height } = element.getBoundingClientRect();
      const point = [Math.round(x + width / 2), Math.round(y + height / 2)];
      if (element.contains(document.elementFromPoint(...point))) return point;
    }
    return null;
  },

  fill(steps, text) {
    const input = one(steps);
    input.focus();
    if (input.type === 'range' || input.type === 'date') {
      // React watches the element's own setter, and would take the event for no change.
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, text);
      for (const type of ['input', 'change']) input.dispatchEvent(new Event(type, { bubbles: true }));
    } else {
      input.select();
      document.execCommand(text ? 'insertText' : 'delete', false, text);
    }
  },
};
