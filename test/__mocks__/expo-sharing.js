const { disk } = require('expo-file-system');

/** `shared` lists what each sheet offered. A sheet closes at once, or when the promise in `closed` settles. */
const sheet = {};
let sceneInput = false;

beforeEach(() => {
  Object.assign(sheet, { shared: [], closed: null });
  sceneInput = false;
});

async function shareAsync(uri, { mimeType } = {}) {
  const file = disk.files.get(disk.pathOf(uri));
  if (!file) throw new Error(`You don't have access to ${uri}`);
  if (sceneInput) throw new Error('Another share request is being processed now.');
  sheet.shared.push({ name: disk.pathOf(uri).split('/').pop(), mimeType, bytes: file.bytes });
  sceneInput = true;
  try {
    await sheet.closed;
  } finally {
    sceneInput = false;
  }
}

module.exports = { sheet, shareAsync };
