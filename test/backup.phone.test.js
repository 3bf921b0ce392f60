// Backing up, restoring, selecting and handing on, through the screens.
import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';
import { clipboard } from 'expo-clipboard';
import { documents } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { isKeptAwake } from 'expo-keep-awake';
import { device } from 'expo-local-authentication';
import { sheet } from 'expo-sharing';
import { Platform } from 'react-native';

import { restartApp } from '@/device/restart';
import { backups } from '@/storage/backups';
import { COLLECTIONS } from '@/storage/items';

import { CALIBRATED, launch, press, restart, screen, setAppState, store, stored, type, wait } from './support/phone';
import * as sample from './support/sample';
import * as standard from './support/standardTools';

jest.mock('@/device/restart', () => ({ restartApp: jest.fn() }));

const settings = { ...CALIBRATED, lockOffered: true };
const FILE = { name: 'backup.eyekit', content: readFileSync('test/samples/backup-1/backup.eyekit') };
const CODE = readFileSync('test/samples/backup-1/code.txt', 'utf8');
const OWN_CODE = '0A1B2C3D4E5F60718293A4B5C6D7E8F9';

const shownCode = () => screen.getByTestId('backup-code').props.children;
const rowsOf = (kind) => [...AsyncStorage.rows.keys()].filter((key) => key.startsWith(`eyekit/${kind}/`));
const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function confirm(name) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait(0);
}

function storeSample({ code } = {}) {
  for (const [key, row] of Object.entries(sample.rows)) AsyncStorage.rows.set(key, JSON.stringify(row));
  for (const [name, bytes] of Object.entries(sample.files)) disk.put(`Documents/private/${name}`, bytes);
  if (code) store('backup', { code, codeConfirmed: true });
}

beforeEach(async () => {
  for (const { use } of Object.values(COLLECTIONS)) use.setState({ items: null });
  await backups.load();
});

test("the code is confirmed once, and a shared backup counts only on the user's word", async () => {
  storeSample();
  await launch({ settings, link: 'recordings' });
  sees('No backup yet');
  await press('Back up');
  const code = shownCode();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await press('Copy');
  await press('I have kept the code');
  expect(screen.queryByTestId('backup-code')).toBeNull();
  await type(
    'Code',
    code.replace(/.$/, (digit) => (digit === '0' ? '1' : '0')),
  );
  await press('Confirm');
  sees(/^Group 8 differs/);
  await type('Code', clipboard.text.toLowerCase());
  await press('Confirm');

  await press('Share');
  await press('No');
  sees('No backup yet');
  await press('Share');
  await press('Yes, it is there');
  expect(sheet.shared[1].name).toMatch(/^eyekit-backup-[\d-]+\.eyekit$/);
  expect(Object.keys(standard.unpack(sheet.shared[1].bytes, code))).toEqual(
    expect.arrayContaining(Object.keys(sample.files).map((name) => `files/${name}`)),
  );

  await press('Back');
  sees(/^Last backup: [^·]+$/);
  // An old date does not hide that it is not in the backup.
  documents.chosen = [{ name: 'old.csv', content: 't,mm', lastModified: Date.UTC(2001, 0) }];
  await press('Legacy records', 'radio');
  await press('Import');
  sees(/^Last backup: .* · Newer items: 1$/);

  await restart({ link: 'backup' });
  expect(disk.paths('Caches')).toEqual([]);
  await press('Your backup code');
  expect(shownCode()).toBe(code);
});

test('a backup to a folder finishes behind the closed lock, counts by itself, and shows nothing until unlocked', async () => {
  storeSample({ code: OWN_CODE });
  await launch({ settings: { ...settings, lockEnabled: true }, link: 'backup' });
  disk.cancelsPicking = true;
  await press('Save to a folder');
  expect([stored('backup').lastAt, screen.queryByRole('alert')]).toEqual([null, null]);

  let closePicker;
  disk.cancelsPicking = false;
  disk.whilePicking = () => new Promise((resolve) => (closePicker = resolve));
  await press('Save to a folder');
  await setAppState('background');
  expect(isKeptAwake()).toBe(true);
  closePicker();
  await wait(0);
  expect([isKeptAwake(), screen.queryByText(/backup code|checked/)]).toEqual([false, null]);
  await setAppState('active');
  await press('Unlock');
  sees('The file is saved, and has been checked.');
  sees(/^Last backup/);
  expect(disk.outside.size).toBe(1);
});

test.each([
  ['Cancel', 'cancels it'],
  ['Back', 'cancels it too'],
])('%s during a backup %s, and leaves no file', async (name) => {
  storeSample({ code: OWN_CODE });
  await launch({ settings, link: 'backup' });
  let closePicker;
  disk.whilePicking = () => new Promise((resolve) => (closePicker = resolve));
  await press('Save to a folder');
  await press(name);
  await wait(1000);
  closePicker();
  await wait(0);
  expect([disk.outside.size, stored('backup').lastAt, screen.queryByRole('alert')]).toEqual([0, null, null]);
});

test('an empty Recordings restores a backup, after naming each mistake, and offers the lock', async () => {
  await launch({ settings, link: 'recordings' });
  await press('Restore from a backup');
  documents.chosen = [{ name: 'eye.mp4', content: Object.values(sample.files)[0] }];
  await press('Choose a file');
  sees(/^This is not a backup/);

  documents.chosen = [{ ...FILE, stream: true }];
  await press('Choose a file');
  for (const [typed, message] of [
    ['12 34', 'A code has 32 digits and letters. This has 4.'],
    [OWN_CODE, /^This code does not open this file/],
  ]) {
    await type('Code', typed);
    await press('Open');
    sees(message);
  }
  await type('Code', CODE.toLowerCase().replaceAll('-', ' '));
  await press('Open');
  expect(screen.getByLabelText(/^Videos, 2, /)).toBeOnTheScreen();
  expect(disk.paths('Documents')).toEqual([]);
  if (Platform.OS === 'android') expect(documents.copiedOnMainThread).toBe(0);

  await press(/^Use its settings/, 'switch');
  await press('Restore');
  sees('Restored. Items added: 7.');
  sees('Lock your recordings?');
  expect([rowsOf('preset'), disk.paths('Caches')]).toEqual([[], []]);
  await press('Done');
  expect(screen.getByRole('button', { name: /^Case A, .*Nine Gaze/ })).toBeOnTheScreen();
});

test('a device opens its own backup without the code, and adds nothing twice', async () => {
  storeSample({ code: OWN_CODE });
  await launch({ settings, link: 'backup' });
  await press('Share');
  documents.chosen = [{ name: 'own.eyekit', content: sheet.shared[0].bytes }];
  await restart({ link: 'restore' });
  await press('Choose a file');
  expect(screen.getByLabelText('The same as in the file, 6')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('selected items are sent under a fresh code or deleted, and those that a search hides are not', async () => {
  storeSample({ code: OWN_CODE });
  await launch({ settings, link: 'recordings' });
  await fireEvent(screen.getByRole('button', { name: /^Case A, / }), 'longPress');
  await press('Send');
  await press('Share');
  const code = shownCode();
  expect(code.replace(/\s/g, '')).not.toBe(OWN_CODE);
  const entries = standard.unpack(sheet.shared[0].bytes, code);
  const rows = Object.keys(entries).filter((name) => name.startsWith('rows/'));
  expect(rows.map((name) => JSON.parse(entries[name]).data.label)).toEqual(['Case A']);
  expect(stored('backup').lastAt).toBeUndefined();

  await press('Back');
  await press('All');
  sees('Selected: 2');
  await type('Search', 'b case');
  await press('Delete');
  sees('Delete the selected items (1)?');
  await confirm('Delete');
  expect(rowsOf('recording').map((key) => stored(key.slice(7)).label)).toEqual(['Case A']);

  await press('Amsler charts', 'radio');
  await press('Select');
  await press('All');
  await press('Delete');
  await confirm('Delete');
  expect([rowsOf('chart'), disk.paths('Documents/private/charts')]).toEqual([[], []]);
});

test('lessons are selected too', async () => {
  storeSample();
  await launch({ settings, link: 'lessons' });
  await press('Select lessons');
  await press(/^Morning class/, 'checkbox');
  await press('Send');
  expect(screen.getByLabelText('Lessons, 1')).toBeOnTheScreen();
  await press('Back');
  await press('Delete');
  await confirm('Delete');
  expect(rowsOf('lesson')).toEqual([]);
});

test("removing people's records keeps lessons, set-ups and settings, and forgets the code", async () => {
  storeSample({ code: OWN_CODE });
  await launch({ settings, link: 'backup' });
  await press('Share');
  await press('Yes, it is there');
  await press('Back');
  const others = () => [...AsyncStorage.rows].filter(([key]) => /lesson|preset|settings/.test(key));
  const before = others();
  await press(/^Remove people's records/);
  await press('Remove');
  expect(screen.getByRole('button', { name: 'Remove the records' })).toBeDisabled();
  await type('Type DELETE to confirm', 'delete');
  await press('Remove the records');

  expect([disk.paths(), others()]).toEqual([[], before]);
  expect([...AsyncStorage.rows.values()].join()).not.toMatch(new RegExp(`Case|Later|Old case|${OWN_CODE}`));
  sees(/^The records are removed/);
  await press('Done');
  await wait(1000);
  expect(restartApp).toHaveBeenCalled();
});

test.each(['backup', 'restore', 'hand-on'])('with the lock on, the link "%s" shows only the lock', async (link) => {
  storeSample({ code: OWN_CODE });
  device.answers = [{ success: false, error: 'user_cancel' }];
  await launch({ settings: { ...settings, lockEnabled: true }, link });
  expect(screen.getAllByRole('button').map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)).toEqual([
    'Back',
    'Unlock',
  ]);
});
