const { disk } = require('expo-file-system');

/** The system's picker. A test sets `chosen` to `[{ name, content, lastModified }]`; with none, the user cancels. */
const documents = { chosen: [], whileOpen: null };
beforeEach(() => Object.assign(documents, { chosen: [], whileOpen: null }));

let copies = 0;

async function getDocumentAsync() {
  await documents.whileOpen?.();
  const assets = documents.chosen.map(({ name, content, lastModified = Date.UTC(2024, 2, 5, 12) }) => ({
    name,
    lastModified,
    uri: disk.put(`Caches/DocumentPicker/copy-${copies++}`, content),
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

module.exports = { documents, getDocumentAsync };
