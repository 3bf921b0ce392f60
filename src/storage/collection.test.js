import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createCollection } from './collection';
import { newItemId, timeOfId } from './itemKind';

const Schema = v.object({ id: v.string(), createdAt: v.string(), label: v.optional(v.string()) });

function seeded(count) {
  const items = Array.from({ length: count }, (_, i) => {
    const atMs = Date.UTC(2027, 0, 1) + i * 60_000;
    return { id: newItemId(atMs), createdAt: new Date(atMs).toISOString() };
  });
  for (const data of items) AsyncStorage.rows.set(`eyekit/item/${data.id}`, JSON.stringify({ format: 1, data }));
  return { newest: items.reverse(), collection: createCollection({ name: 'item', schema: Schema }) };
}

const firstPage = (collection) => new Promise((resolve) => collection.use.subscribe(resolve));

test('an id is a UUID that tells when it was made', () => {
  const id = newItemId(1_799_000_000_123);
  expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(timeOfId(id)).toBe(1_799_000_000_123);
});

test.each([500, 5000])('the newest of %i show after the same few reads', async (count) => {
  const { newest, collection } = seeded(count);
  let reads = 0;
  AsyncStorage.fault = (operation) => void (reads += operation === 'get');
  const loading = collection.load();
  expect(await firstPage(collection)).toEqual({ items: newest.slice(0, 30), partial: true });
  expect(reads).toBe(31);
  expect(await loading).toEqual(newest);
  expect(collection.use.getState().partial).toBe(false);
});

test('once a long list has been read, its first page needs no list of keys, and follows every change', async () => {
  const { newest, collection } = seeded(300);
  await collection.load();
  const added = { id: 'imported', createdAt: '2028-01-01T00:00:00.000Z' };
  await collection.add(added);
  await collection.add({ id: 'old', createdAt: '2020-01-01T00:00:00.000Z' });
  await collection.remove(newest[0].id);
  await collection.update(newest[1].id, { createdAt: '2021-01-01T00:00:00.000Z' });
  const redated = await collection.update(newest[299].id, { createdAt: '2029-01-01T00:00:00.000Z' });

  const restarted = createCollection(collection.kind);
  const operations = new Set();
  AsyncStorage.fault = (operation) => void operations.add(operation);
  const loading = restarted.load();
  expect((await firstPage(restarted)).items).toEqual([redated, added, ...newest.slice(2, 30)]);
  expect([...operations]).toEqual(['get']);

  await restarted.remove((await loading).map(({ id }) => id));
  expect([...AsyncStorage.rows.keys()]).toEqual([]);
});

test('what is put, changed or removed during a load is not undone by it', async () => {
  const { newest, collection } = seeded(300);
  const loading = collection.load();
  await firstPage(collection);
  const added = { id: 'new', createdAt: '2028-01-01T00:00:00.000Z' };
  await collection.add(added);
  await collection.remove(newest[0].id);
  await collection.update(newest[1].id, { label: 'A' });
  expect(await loading).toEqual([added, { ...newest[1], label: 'A' }, ...newest.slice(2)]);
});

test('changes made at once are all kept, and one after a delete revives nothing', async () => {
  const { newest, collection } = seeded(2);
  const [kept, deleted] = newest;
  const createdAt = '2020-01-01T00:00:00.000Z';
  await Promise.all([
    collection.update(kept.id, { label: 'A' }),
    collection.update(kept.id, { createdAt }),
    collection.remove(deleted.id),
    collection.update(deleted.id, { label: 'B' }),
  ]);
  expect(await collection.load()).toEqual([{ id: kept.id, label: 'A', createdAt }]);
});
