import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, userEvent } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { device, SecurityLevel } from 'expo-local-authentication';
import { shield } from 'expo-screen-capture';
import { sheet } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { files } from '@/device/files/files';
import { LockOffer } from '@/lock/LockOffer';
import { addressOf } from '@/routes/addresses';
import { ROUTES } from '@/routes/routes';

import { ACCEPTED, launch, press, restart, screen, setAppState, store, stored, type, wait } from '../support/phone';

const MARKER = 'Documents/private/lock';
const LOCKED = { ...ACCEPTED, lockEnabled: true, lockOffered: true };
const CANCEL = { success: false, error: 'user_cancel' };
const createdAt = '2027-01-02T09:00:00.000Z';

/** A video, two charts and a legacy record. Every label starts with "Case", and every file's name with "case". */
beforeEach(() => {
  const put = (name, content = 'Case notes') => disk.put(`Documents/private/${name}`, content) && name;
  const [fileUri, thumbUri] = [put('videos/case-a.mp4'), put('thumbnails/case-a.jpg')];
  const item = (id, label) => ({ id, label, createdAt, sizeBytes: 10 });
  store('recording/case-a', { ...item('case-a', 'Case A'), tool: 'gaze', fileUri, thumbUri, durationS: 10 });
  const chart = { eye: 'L', pattern: 'grid', inverted: false, vertical: false, shown: [{ columns: 20, rows: 20 }] };
  for (const letter of 'BC') {
    const id = `case-${letter}`;
    put(`charts/${id}.png`);
    put(`charts/${id}.json`, JSON.stringify({ format: 1, data: { strokes: [] } }));
    store(`chart/${id}`, { ...item(id, `Case ${letter}`), ...chart });
  }
  const notes = { sourceId: null, kind: 'metrics', fileUri: put('legacy/case-d.txt') };
  store('legacy/case-d', { ...item('case-d', 'Case D'), ...notes });
});

/** Every label and file address that is mounted, on any screen of the stack, hidden or not. */
const rendered = () =>
  screen.container
    .queryAll(() => true)
    .flatMap(({ props, children }) => [props['aria-label'], props.accessibilityLabel, props.source?.uri, ...children])
    .filter((text) => typeof text === 'string' && /Case |case-/.test(text));

function expectClosed() {
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(rendered()).toEqual([]);
}

const expectList = () => expect(screen.getByRole('button', { name: /^Case A/ })).toBeOnTheScreen();
const lockSwitch = () => screen.getByRole('switch', { name: 'Lock recordings' });

/** Holds the next prompt open. The returned function answers it. */
function holdPrompt() {
  let answer;
  device.answers.push(new Promise((settle) => (answer = settle)));
  return async (result = { success: true }) => {
    await act(async () => answer(result));
    await wait(0);
  };
}

/** Presses the topmost button of this name, without waiting for what it starts. */
const begin = (name) => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

async function launchLocked(options) {
  disk.put(MARKER, '');
  await launch({ settings: LOCKED, ...options });
}

test('check 11, lock: after enabling it and backgrounding, Recordings needs authentication', async () => {
  await launch({ settings: ACCEPTED });
  await press('Settings');
  await press('Lock recordings', 'switch');
  expect(lockSwitch()).toBeChecked();
  expect(stored('settings').lockEnabled).toBe(true);
  await press('Back');
  await leaveAndReturn();

  const answer = holdPrompt();
  await press('Recordings');
  expectClosed();
  // Neither option that would rule out the passcode is set.
  expect(device.prompts).toEqual(Array(2).fill({ promptMessage: 'Confirm that it is you', cancelLabel: 'Cancel' }));

  await answer();
  expectList();
  expect(rendered()).toContainEqual(expect.stringContaining('thumbnails/case-a.jpg'));
});

describe('every way to a stored item', () => {
  test.each([
    ['recordings', /^Case A/],
    ['recordings?section=legacy', /^Case D/],
    ['recordings?section=amsler', /^Case B/],
  ])('the link %s', async (link, name) => {
    device.answers.push(CANCEL);
    await launchLocked({ link });
    expectClosed();
    await press('Unlock');
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test("a link that arrives while the app runs, and Amsler's Compare", async () => {
    device.answers.push(CANCEL, CANCEL);
    Linking.addEventListener.mockClear();
    await launchLocked();
    await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: 'eyekit://recordings' }));
    await wait(0);
    expectClosed();

    await press('Back');
    await press('Amsler');
    await press('Compare');
    expectClosed();
  });

  const PARAMS = {
    recordingPlayer: { id: 'case-a' },
    recordingEdit: { id: 'case-a' },
    recordingExport: { id: 'case-a' },
    gazeSheet: { id: 'case-a' },
    legacyRecord: { id: 'case-d' },
    amslerChart: { id: 'case-B' },
    amslerCompare: { ids: ['case-B', 'case-C'] },
  };
  const itemPages = Object.keys(ROUTES).filter((name) => ROUTES[name].parent === 'recordings');

  test.each(itemPages)('%s, by its address', async (name) => {
    device.answers.push(CANCEL);
    await launchLocked({ link: addressOf({ name, params: PARAMS[name] }) });
    expectClosed();
    await press('Unlock');
    expect(rendered()).not.toEqual([]);
  });

  test('turning the lock off', async () => {
    await launchLocked({ link: 'settings' });
    device.answers.push(CANCEL);
    await press('Lock recordings', 'switch');
    expect(lockSwitch()).toBeChecked();

    await press('Lock recordings', 'switch');
    await restart({ link: 'recordings' });
    expectList();
    expect(device.prompts).toHaveLength(2);
  });
});

describe('opening and closing', () => {
  test('one prompt covers a visit, and leaving ends it', async () => {
    await launchLocked({ link: 'recordings' });
    await press(/^Case A/);
    await press('Back');
    expectList();
    expect(device.prompts).toHaveLength(1);

    await press('Back');
    device.answers.push(CANCEL);
    await press('Recordings');
    expectClosed();
  });

  test('the background closes the player and the list beneath it; Control Centre does not', async () => {
    await launchLocked({ link: 'recordings' });
    await press(/^Case A/);
    await setAppState('inactive');
    expect(screen.getByRole('heading', { name: 'Case A' })).toBeOnTheScreen();

    await leaveAndReturn();
    expectClosed();
    await press('Unlock');
    expect(screen.getByRole('heading', { name: 'Case A' })).toBeOnTheScreen();
  });

  test('its own prompt may report the background, and a second tap makes no second prompt', async () => {
    const answer = holdPrompt();
    await launchLocked({ link: 'recordings' });
    await press('Unlock');
    await setAppState('background');
    await answer();
    await setAppState('active');
    expectList();
    expect(device.prompts).toHaveLength(1);
  });

  test('a success that comes after the user has left opens nothing', async () => {
    const answer = holdPrompt();
    await launchLocked({ link: 'recordings' });
    await press('Back');
    await answer();
    device.answers.push(CANCEL);
    await press('Recordings');
    expectClosed();
  });

  test('an export finishes although the share sheet closes the lock', async () => {
    await launchLocked({ link: 'recordings' });
    await press('Actions: Case A');
    await press('Export');
    await press('Original', 'radio');
    let close;
    sheet.closed = new Promise((resolve) => (close = resolve));
    await begin('Export');
    await leaveAndReturn();
    await act(async () => close());

    expectClosed();
    expect(sheet.shared).toMatchObject([{ name: expect.stringMatching(/^gaze-[\d-]+\.mp4$/), mimeType: 'video/mp4' }]);
    await restart();
    expect(disk.paths('Caches')).toEqual([]);
  });

  test('stored items are hidden from capture, but for one that is presented without its label', async () => {
    const hidden = { capture: true, blur: Platform.OS === 'ios' ? 1 : 0 };
    const visible = { capture: false, blur: 0 };
    await launchLocked({ link: 'recordings' });
    expect(shield).toEqual(hidden);

    await press(/^Case A/);
    await press('Present');
    expect(shield).toEqual(visible);
    for (const label of screen.getAllByText(/Case A/, { includeHiddenElements: true })) {
      const views = [];
      for (let view = label; view; view = view.parent) views.push(view.props.style);
      expect(views).toContainEqual({ flex: 1, opacity: 0 });
    }
    await setAppState('background');
    expect(shield).toEqual(hidden);

    await setAppState('active');
    await press('Unlock');
    await press('Stop presenting');
    await press('Back');
    expect(shield).toEqual(hidden);
    await press('Back');
    expect(shield).toEqual(visible);
  });

  test('with the lock off nothing asks, nothing is hidden, and the background closes nothing', async () => {
    await launch({ settings: ACCEPTED, link: 'recordings' });
    await leaveAndReturn();
    expectList();
    expect(device.prompts).toEqual([]);
    expect(shield.capture).toBe(false);
  });
});

describe('when authentication fails', () => {
  test('it stays closed for every error, and says why unless the prompt was cancelled', async () => {
    const failed = /could not confirm/;
    const errors = {
      authentication_failed: failed,
      user_cancel: null,
      lockout: /Too many attempts/,
      system_cancel: null,
      not_available: failed,
      app_cancel: null,
      not_enrolled: /needs a device passcode/,
      timeout: failed,
      passcode_not_set: /needs a device passcode/,
      user_fallback: failed,
      'unknown: -1000, Canceled by another authentication': failed,
    };
    device.answers.push(new Error('No activity'));
    await launchLocked({ link: 'recordings' });
    expectClosed();
    expect(screen.getByText(failed)).toBeOnTheScreen();

    for (const [error, reason] of Object.entries(errors)) {
      device.answers.push({ success: false, error });
      await press('Unlock');
      expectClosed();
      if (reason) expect(screen.getByText(reason)).toBeOnTheScreen();
      else expect(screen.queryByText(/again/)).toBeNull();
    }
  });

  test('with the passcode removed it stays closed, and a new passcode alone opens it', async () => {
    device.level = SecurityLevel.NONE;
    await launchLocked({ link: 'recordings' });
    expectClosed();
    expect(screen.getByText(/Set one in the system's settings/)).toBeOnTheScreen();

    device.level = SecurityLevel.SECRET;
    await press('Unlock');
    expectList();
  });

  test('it cannot be turned on without a passcode, a success, or room for its marker', async () => {
    await launch({ settings: ACCEPTED, link: 'settings' });
    device.level = SecurityLevel.NONE;
    await press('Lock recordings', 'switch');
    expect(screen.getByText(/needs a device passcode/)).toBeOnTheScreen();

    device.level = SecurityLevel.SECRET;
    device.answers.push(CANCEL);
    await press('Lock recordings', 'switch');
    expect(lockSwitch()).not.toBeChecked();

    disk.fault = () => {
      throw new Error('No space left on device');
    };
    await press('Lock recordings', 'switch');
    expect(screen.getByText(/could not be changed/)).toBeOnTheScreen();
    expect(lockSwitch()).not.toBeChecked();
  });
});

describe('it fails closed', () => {
  const setSettings = (text) => () => AsyncStorage.rows.set('eyekit/settings', text);
  test.each([
    ['lost', () => AsyncStorage.rows.delete('eyekit/settings')],
    ['cut short', setSettings('{"format":1,"data":{"lockEn')],
    ['from a newer version', setSettings('{"format":2,"data":{}}')],
    ['out of date', () => store('settings', ACCEPTED)],
    [
      'unreadable',
      () =>
        (AsyncStorage.fault = (operation, key) => {
          if (key === 'eyekit/settings') throw new Error('Disk I/O error');
        }),
    ],
    ['there but the marker is lost', () => disk.files.delete(MARKER)],
  ])('when the settings are %s', async (_, damage) => {
    await launch({ settings: ACCEPTED, link: 'settings' });
    await press('Lock recordings', 'switch');
    damage();
    device.answers.push(CANCEL);
    await restart({ link: 'recordings' });
    if (screen.queryByRole('button', { name: 'I understand' })) await press('I understand');
    await wait(300);
    expectClosed();
  });

  test('when the marker cannot be looked for', async () => {
    const looking = jest.spyOn(files, 'sizeBytes').mockRejectedValue(new Error('Disk I/O error'));
    device.answers.push(CANCEL);
    await launch({ settings: ACCEPTED, link: 'recordings' });
    looking.mockRestore();
    expectClosed();
  });
});

test('recording needs no unlock and shows no older one, and the first save offers the lock', async () => {
  async function record() {
    await begin('Record');
    await wait(100);
    await wait(2000);
    await begin('Stop recording');
    await wait(1000);
    expect(screen.getByText('Recording saved')).toBeOnTheScreen();
  }
  await launch({ settings: ACCEPTED, link: 'gaze' });
  await press('Start');
  await press('Pause');
  await record();
  await press('Turn on');
  expect(disk.paths()).toContain(MARKER);
  await type('Name or ID (optional)', 'Case E');
  await press('Save');

  await record();
  expect(screen.queryByText(/lock/)).toBeNull();
  expect(screen.queryByDisplayValue('Case E')).toBeNull();
  expect(rendered()).toEqual([]);
  expect(device.prompts).toHaveLength(1);
});

test('the offer waits for a device that can be locked, and is then made once', async () => {
  async function isOffered() {
    await restart();
    await screen.rerender(<LockOffer />);
    await wait(0);
    return screen.queryByText('Lock your recordings?') !== null;
  }
  await launch({ settings: ACCEPTED });
  device.level = SecurityLevel.NONE;
  expect(await isOffered()).toBe(false);
  device.level = SecurityLevel.SECRET;
  expect(await isOffered()).toBe(true);
  expect(await isOffered()).toBe(false);
});

describe('Delete all data', () => {
  const left = () => [...AsyncStorage.rows.keys(), ...disk.paths()];
  beforeEach(() => (globalThis.expo.reloadAppAsync = jest.fn()));

  async function confirm(word) {
    await press('Delete all data');
    await type('Type DELETE to confirm', word);
    await press('Delete everything');
  }

  test('needs the word and the lock, then leads to the notice and Home', async () => {
    await launchLocked({ link: 'settings' });
    const before = left();
    await confirm('DELET');
    await press('Cancel');
    device.answers.push(CANCEL);
    await confirm('DELETE');
    expect(left()).toEqual(before);

    await confirm(' delete ');
    expect(device.prompts).toHaveLength(2);
    expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
    // A phone hands the restarted app the link that it was first opened with.
    await restart({ link: 'settings' });
    expect(left()).toEqual([]);
    await press('I understand');
    await press('Recordings');
    expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen();
    expect(device.prompts).toHaveLength(2);
  });

  test('shows nothing else, even after a restart, until storage lets it finish', async () => {
    await launchLocked({ link: 'settings' });
    disk.fault = (operation, path) => {
      if (operation === 'delete' && path.endsWith('.jpg')) throw new Error('In use');
    };
    await confirm('DELETE');
    expect(screen.getByText('Some data could not be deleted')).toBeOnTheScreen();
    await restart({ link: 'recordings' });
    expect(screen.getByText('Some data could not be deleted')).toBeOnTheScreen();
    expect(rendered()).toEqual([]);

    disk.fault = null;
    await press('Try again');
    await restart();
    expect(left()).toEqual([]);
  });
});
