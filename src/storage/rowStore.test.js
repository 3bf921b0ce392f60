import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { useProblems } from './problems';
import { createRowStore } from './rowStore';

const KEY = 'eyekit/sample';
const open = () => createRowStore('sample', v.object({ a: v.number(), b: v.number() }), { a: 0, b: 0 });
const problems = () => useProblems.getState().map(({ kind }) => kind);
const storedData = () => JSON.parse(AsyncStorage.rows.get(KEY)).data;

function failOn(failing) {
  AsyncStorage.fault = (operation) => {
    if (operation === failing) throw new Error('storage failed');
  };
}

beforeEach(() => useProblems.setState([], true));

describe.each([
  ['cut short', '{"format":1,"da'],
  ['of the wrong shape', '{"format":1,"data":{"a":"x"}}'],
])('a row %s', (_, text) => {
  test.each([null, 'get', 'set', 'remove'])('is reported and never overwritten, when "%s" fails', async (failing) => {
    AsyncStorage.rows.set(KEY, text);
    failOn(failing);
    const store = open();
    await store.load();
    expect(store.use.getState()).toEqual({ a: 0, b: 0 });
    expect(await store.update({ a: 5 })).toBe(failing === null);

    expect([...AsyncStorage.rows.values()]).toContain(text);
    expect(problems()).toContain('unreadable');
  });
});

test('a row from a newer version stays in place, untouched, and changes hold only in memory', async () => {
  const text = '{"format":3,"data":{"a":1,"b":2}}';
  AsyncStorage.rows.set(KEY, text);
  const store = open();
  await store.load();
  expect(await store.update({ a: 5 })).toBe(false);
  expect([store.use.getState(), problems()]).toEqual([{ a: 5, b: 0 }, ['newer']]);
  expect([...AsyncStorage.rows]).toEqual([[KEY, text]]);
});

test('a failed write is reported, kept in memory, and stored by a retry', async () => {
  const store = open();
  failOn('set');
  expect(await store.update({ a: 1 })).toBe(false);
  expect([store.use.getState().a, problems()]).toEqual([1, ['writeFailed']]);

  failOn(null);
  useProblems.getState()[0].retry();
  await store.load();
  expect([storedData(), problems()]).toEqual([{ a: 1, b: 0 }, []]);
});

test("two tabs keep each other's changes", async () => {
  const [first, second] = [open(), open()];
  await Promise.all([first.load(), second.load()]);
  await first.update({ a: 1 });
  await second.update({ b: 2 });
  expect(storedData()).toEqual({ a: 1, b: 2 });
});
