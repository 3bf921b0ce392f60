const { disk } = require('expo-file-system');

/**
 * The system's picker. A test sets `chosen` to `[{ name, content, lastModified }]`; with none, the user cancels.
 * On Android a document may be a `stream`, or `unsized`. `copiedOnMainThread` counts the bytes that froze the app.
 */
const documents = {};
const reset = () => Object.assign(documents, { chosen: [], whileOpen: null, copiedOnMainThread: 0 });
reset();
beforeEach(reset);

let copies = 0;

function handOver({ content, stream }, copy) {
  if (copy) {
    documents.copiedOnMainThread += Buffer.byteLength(content);
    return disk.put(`Caches/DocumentPicker/copy-${copies++}`, content);
  }
  const uri = `content://documents/${copies++}`;
  disk.outside.set(uri, { bytes: Buffer.from(content), stream });
  return uri;
}

async function getDocumentAsync({ copyToCacheDirectory = true, multiple }) {
  await documents.whileOpen?.();
  const assets = documents.chosen.slice(0, multiple ? Infinity : 1).map((chosen) => ({
    name: chosen.name,
    lastModified: chosen.lastModified ?? Date.UTC(2024, 2, 5, 12),
    size: chosen.unsized ? undefined : Buffer.byteLength(chosen.content),
    uri: handOver(chosen, copyToCacheDirectory),
  }));
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

module.exports = { documents, getDocumentAsync };
