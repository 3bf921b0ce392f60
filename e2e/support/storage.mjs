// Reads and changes what the app has stored in a browser, behind its back.

/** Runs in the page. `edit` is `[name, text]`, where null deletes. */
async function inDatabase({ edit, prefix }) {
  const result = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  // Opening it before the app has would make it without its stores.
  while (!(await indexedDB.databases()).some(({ name, version }) => name === 'eyekit' && version >= 2));
  const database = await result(indexedDB.open('eyekit'));
  const changing = database.transaction(['rows', 'files'], 'readwrite');
  const [rows, files] = [changing.objectStore('rows'), changing.objectStore('files')];
  if (edit) await result(edit[1] === null ? rows.delete(edit[0]) : rows.put({ text: edit[1] }, edit[0]));
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const [names, records, fileNames] = await Promise.all(
    [rows.getAllKeys(range), rows.getAll(range), files.getAllKeys(range)].map(result),
  );
  await new Promise((resolve) => (changing.oncomplete = resolve));
  database.close();
  return { rows: Object.fromEntries(names.map((name, at) => [name, records[at].text])), files: fileNames };
}

/** `{ rows, files }`: the rows' text by name, and the files' names, for all that start with `prefix`. */
export const storage = (page, prefix = '') => page.evaluate(inDatabase, { prefix });

/** The data of the rows whose names start with `prefix`. */
export const storedRows = async (page, prefix) =>
  Object.values((await storage(page, prefix)).rows).map((text) => JSON.parse(text).data);

/** The data of one row, or undefined. */
export const stored = async (page, name) => JSON.parse((await storage(page, name)).rows[name] ?? '{}').data;

/** Replaces a row's text, or with null deletes it. The app finds it when it is reloaded. */
export const setRow = (page, name, text) => page.evaluate(inDatabase, { edit: [name, text], prefix: name });

/** Stores files, given as bytes by name. A database that this creates is one of format 1. */
export const putFiles = (page, files) =>
  page.evaluate(
    async (list) => {
      const opening = indexedDB.open('eyekit');
      opening.onupgradeneeded = () => ['files', 'pieces'].forEach((name) => opening.result.createObjectStore(name));
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const changing = opening.result.transaction(['files', 'pieces'], 'readwrite');
      for (const [name, base64] of list) {
        const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        changing.objectStore('pieces').put(bytes, [name, 0]);
        changing.objectStore('files').put({ type: '', sizeBytes: bytes.length }, name);
      }
      await new Promise((resolve) => (changing.oncomplete = resolve));
      opening.result.close();
    },
    Object.entries(files).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
  );

/** Stores a sample as version 1.0 did, without starting the app. */
export async function installFormat1(page, { rows, files }, origin = '') {
  await page.goto(`${origin}/favicon.png`);
  await putFiles(page, files);
  await page.evaluate(
    (all) => all.forEach(([key, row]) => localStorage.setItem(key, JSON.stringify(row))),
    Object.entries(rows),
  );
}
