// Whatever a version of the app has stored opens whole on the phone's code. e2e/upgrade.spec.mjs does the browser's part.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';

import { files } from '@/device/files/files';
import { checkLock } from '@/lock/lock';
import { readStrokes } from '@/storage/charts';
import { readDraft } from '@/storage/drafts';
import { COLLECTIONS, KIND_NAMES, listItems } from '@/storage/items';
import { readPresets } from '@/storage/presetRows';
import { useProblems } from '@/storage/problems';
import { readRecordingLog } from '@/storage/recordings';
import { settings, useSettings } from '@/storage/settings';

import { readSample } from './support/sample';

jest.mock('@/device/video/thumbnail', () => ({}));
jest.mock('@/device/authenticator', () => ({}));

const PRIVATE = 'Documents/private/';

function install({ rows, files: contents }) {
  AsyncStorage.reset();
  disk.reset();
  for (const [key, row] of Object.entries(rows)) AsyncStorage.rows.set(key, JSON.stringify(row));
  for (const [name, bytes] of Object.entries(contents)) disk.put(PRIVATE + name, bytes);
}

/** What each row must read as today. */
function upgraded(key, { format, data }) {
  if (format > 1) return data;
  if (key === 'eyekit/preset/gauge') return { preset: data };
  const { estimate, ...rest } = data;
  return key.includes('/recording/') ? { ...rest, estimates: estimate ? [{ ...estimate, eye: null }] : [] } : data;
}

async function expectWhole(sample) {
  AsyncStorage.fault = disk.fault = null;
  useProblems.setState([], true);
  await settings.load();
  const rows = { 'eyekit/settings': useSettings.getState() };
  for (const [tool, row] of Object.entries(await readPresets())) rows[`eyekit/preset/${tool}`] = row;
  const drafts = { L: await readDraft('L'), R: await readDraft('R') };
  const found = {};
  for (const kind of KIND_NAMES) {
    for (const item of await listItems(kind)) {
      rows[`eyekit/${kind}/${item.id}`] = JSON.parse(item.row).data;
      for (const { name } of item.files) {
        found[name] = Buffer.alloc(0);
        for await (const piece of files.read(name)) found[name] = Buffer.concat([found[name], piece]);
      }
    }
  }

  // Pupil Reflex reads its choice of light itself.
  for (const [key, row] of Object.entries(sample.rows).filter(([name]) => name !== 'eyekit/reflexLight'))
    expect({ [key]: rows[key] }).toMatchObject({ [key]: upgraded(key, row) });
  const { lock, ...stored } = sample.files;
  const expected = Object.entries(stored).map(([name, bytes]) => [name.replace(/\.part$/, ''), bytes]);
  expect(found).toEqual(Object.fromEntries(expected));
  for (const [name, bytes] of expected.filter(([file]) => file.endsWith('.json'))) {
    const [{ data }, [folder, id]] = [JSON.parse(bytes), name.split(/[/.]/)];
    if (folder === 'logs') expect(await readRecordingLog(id)).toMatchObject(data);
    else if (id.startsWith('draft')) expect(drafts[id.at(-1)]).toMatchObject(data);
    else expect(await readStrokes(id)).toEqual(data.strokes);
  }
  expect([await checkLock(), useProblems.getState()]).toEqual([lock !== undefined, []]);
}

/** A start, and a change to everything, which stores it in today's format. */
async function rewriteEverything() {
  await settings.load();
  await Promise.all([readDraft('L'), readDraft('R')]);
  await settings.update({});
  for (const collection of Object.values(COLLECTIONS)) {
    for (const { id } of await collection.load()) await collection.update(id, {}).catch(() => {});
  }
}

test.each(['format-1', 'format-1-phone', 'format-2'])(
  '%s opens whole, and again once it is rewritten',
  async (name) => {
    const sample = readSample(name);
    install(sample);
    await expectWhole(sample);
    await rewriteEverything();
    const rewritten = [...AsyncStorage.rows].filter(([key]) => !/preset|reflexLight/.test(key));
    expect(new Set(rewritten.map(([, text]) => JSON.parse(text).format))).toEqual(new Set([2]));
    await expectWhole(sample);
  },
);

/** Leaves a store of format 2 as version 1.0 does once it has been run on it. */
function runVersion1() {
  for (const [key, text] of [...AsyncStorage.rows]) {
    AsyncStorage.rows.set(`${key.replace('eyekit/', 'eyekit/aside/')}@1799000000000`, text);
    const { data } = JSON.parse(text);
    if (key === 'eyekit/settings') AsyncStorage.rows.set(key, JSON.stringify({ format: 1, data: { voiceCues: true } }));
    else if (data.label) AsyncStorage.rows.set(key, JSON.stringify({ format: 1, data: { ...data, label: null } }));
    else AsyncStorage.rows.delete(key);
  }
  disk.put(`${PRIVATE}charts/aside-1799000000000-L.json`, disk.text(`${PRIVATE}charts/draft-L.json`));
  disk.files.delete(`${PRIVATE}charts/draft-L.json`);
}

describe.each([
  ['upgrading a store of format 1', 'format-1-phone', () => {}],
  ['taking back what version 1.0 moved aside', 'format-2', runVersion1],
])('%s loses nothing and never opens the lock', (_, name, prepare) => {
  test.each([
    ['one step fails', (step, at) => step === at],
    ['the app is killed at any step', (step, at) => step >= at],
    ['the disk fills at any step', (step, at, operation) => step >= at && /^(set|write|create|mkdir)/.test(operation)],
  ])('when %s', async (_, fails) => {
    const sample = readSample(name);
    let at = 0;
    for (let reached = true; reached; at++) {
      install(sample);
      prepare();
      let steps = 0;
      AsyncStorage.fault = disk.fault = (operation) => {
        if (fails(steps++, at, operation)) throw new Error('Injected');
      };
      await rewriteEverything();
      reached = steps > at;
      expect(await checkLock()).toBe(true);
      await expectWhole(sample);
    }
    expect(at).toBeGreaterThan(30);
  });
});

test('a label that was given in version 1.0 outlasts the taking back', async () => {
  install(readSample('format-2'));
  const [{ id, estimates }] = await COLLECTIONS.recording.readAll();
  runVersion1();
  const key = `eyekit/recording/${id}`;
  AsyncStorage.rows.set(key, AsyncStorage.rows.get(key).replace('"label":null', '"label":"Given since"'));
  await settings.load();
  expect(await COLLECTIONS.recording.get(id)).toMatchObject({ label: 'Given since', estimates });
});
