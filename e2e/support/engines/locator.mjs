// Playwright's locators and their assertions, as far as the tests use them, over `inPage.js`.
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

const POLLING = { intervals: [50, 100, 100, 250] };

/** A value as JavaScript source. Unlike JSON, it keeps patterns and `undefined`. */
export function toSource(value) {
  if (value instanceof RegExp || value === undefined) return String(value);
  if (Array.isArray(value)) return `[${value.map(toSource)}]`;
  if (value?.constructor !== Object) return JSON.stringify(value);
  return `{${Object.entries(value).map(([key, inner]) => `${JSON.stringify(key)}:${toSource(inner)}`)}}`;
}

export class Locator {
  #page;
  #steps;

  constructor(page, steps = []) {
    this.#page = page;
    this.#steps = steps;
    for (const step of ['locator', 'getByRole', 'getByText', 'getByLabel', 'getByTestId', 'filter', 'nth']) {
      this[step] = (...args) => new Locator(page, [...steps, [step, ...args]]);
    }
  }

  /** Asks again while the page is between two documents, or more than one element matches. */
  async #ask(method, ...args) {
    let answer;
    const ask = async () =>
      (answer = await this.#page.evaluate(`driver.${method}(...${toSource([this.#steps, ...args])})`));
    await ask().catch(() => expect(ask).toPass({ ...POLLING, timeout: 15_000 }));
    return answer;
  }

  #state = () => this.#ask('stateOf');
  #poll = (read, options) => expect.poll(read, { ...POLLING, message: toSource(this.#steps), ...options });

  async #settledState() {
    let state;
    await this.#poll(async () => (state = await this.#state())).not.toBeNull();
    return state;
  }

  first = () => this.nth(0);
  last = () => this.nth(-1);
  count = () => this.#ask('count');
  evaluateAll = (action) => this.#page.evaluate(`(${action})(driver.all(${toSource(this.#steps)}))`);
  isVisible = async () => (await this.#state())?.visible ?? false;
  isEnabled = async () => (await this.#settledState()).enabled;
  boundingBox = async () => (await this.#settledState()).box;
  textContent = async () => (await this.#settledState()).text;
  inputValue = async () => (await this.#settledState()).value;
  waitFor = ({ state = 'visible', ...options } = {}) => this.#poll(this.isVisible, options).toBe(state === 'visible');

  async evaluate(action, argument) {
    await this.#settledState();
    return this.#page.evaluate(`(${action})(driver.one(${toSource(this.#steps)}), ${toSource(argument)})`);
  }

  /** Waits until it is enabled, uncovered and still, then presses it with the mouse. */
  async click() {
    let [before, point] = [null, null];
    await this.#poll(async () => {
      [before, point] = [point, await this.#ask('pressPoint')];
      return point && String(point) === String(before) ? 'can be pressed' : await this.#state();
    }).toBe('can be pressed');
    await this.#page.mouse.click(...point);
  }

  async fill(text) {
    await this.waitFor();
    await this.#ask('fill', text);
  }

  async screenshot() {
    await this.waitFor();
    await this.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    const { x, y, width, height } = await this.boundingBox();
    const ratio = await this.#page.evaluate('devicePixelRatio');
    const whole = PNG.sync.read(await this.#page.screenshot());
    const [left, top] = [x, y].map((px) => Math.max(0, Math.round(px * ratio)));
    const part = new PNG({
      width: Math.min(whole.width, Math.round((x + width) * ratio)) - left,
      height: Math.min(whole.height, Math.round((y + height) * ratio)) - top,
    });
    PNG.bitblt(whole, part, left, top, part.width, part.height);
    return PNG.sync.write(part);
  }

  /** What `expect(locator)` gives. */
  assertions(negated = false) {
    const poll = (read, options) => (negated ? this.#poll(read, options).not : this.#poll(read, options));
    const state = (wanted, options) => poll(this.#state, options).toMatchObject(wanted);
    const textual = (text, ifString) => (text instanceof RegExp ? expect.stringMatching(text) : ifString(text));
    return {
      ...(!negated && { not: this.assertions(true) }),
      toBeVisible: (options) => poll(this.isVisible, options).toBe(true),
      toBeHidden: (options) => poll(this.isVisible, options).toBe(false),
      toBeEnabled: (options) => state({ enabled: true }, options),
      toBeDisabled: (options) => state({ enabled: false }, options),
      toBeChecked: (options) => state({ checked: true }, options),
      toBeInViewport: ({ ratio = Number.MIN_VALUE, ...options } = {}) =>
        poll(async () => (await this.#state())?.shareInView, options).toBeGreaterThanOrEqual(ratio),
      toHaveCount: (count, options) => poll(this.count, options).toBe(count),
      toHaveText: (text, options) => state({ text: textual(text, String) }, options),
      toContainText: (text, options) => state({ text: textual(text, expect.stringContaining) }, options),
      toHaveValue: (text, options) => state({ value: textual(text, String) }, options),
      toHaveJSProperty: (name, value, options) =>
        poll(() => this.evaluate((element, key) => element[key], name), options).toEqual(value),
    };
  }
}
