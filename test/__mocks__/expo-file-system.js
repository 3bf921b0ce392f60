const { createHash } = require('node:crypto');
const { posix } = require('node:path');

/** A phone's disk in memory. Paths are relative to the app's container: `Documents/private/…` and `Caches/…`. */
const disk = {
  /** By path: `{ bytes, createdMs }`. */
  files: new Map(),
  folders: new Set(),
  /** iOS changes it on each update. An address under an old one leads nowhere. */
  container: '',
  freeBytes: 0,
  /** Called with the operation and the path before each step. If it throws, the step fails and changes nothing. */
  fault: null,
  /** The paths of the files that were read whole into JavaScript. */
  reads: [],
  /** Other apps' documents, by `content:` address. A `stream` cannot be read from the middle. */
  outside: new Map(),
  /** The handles that have not been closed. */
  handles: new Set(),
  reset() {
    disk.files.clear();
    disk.outside.clear();
    disk.handles.clear();
    Object.assign(disk, { cancelsPicking: false, whilePicking: null });
    disk.folders = new Set(['Documents', 'Caches']);
    Object.assign(disk, { container: 'file:///containers/A/', freeBytes: 8e9, fault: null, reads: [] });
  },
  /** Puts a file there, as native code would, and returns its URI. */
  put(path, content) {
    addFolder(posix.dirname(path));
    disk.files.set(path, { bytes: Buffer.from(content), createdMs: disk.files.get(path)?.createdMs ?? Date.now() });
    return disk.container + encodeURI(path);
  },
  text: (path) => disk.files.get(path)?.bytes.toString(),
  paths: (prefix = '') => [...disk.files.keys()].filter((path) => path.startsWith(prefix)).sort(),
  pathOf: (uri) => (uri.startsWith(disk.container) ? decodeURI(uri.slice(disk.container.length)) : uri),
};

function addFolder(path) {
  for (let folder = path; folder !== '.'; folder = posix.dirname(folder)) disk.folders.add(folder);
}

function check(holds, message) {
  if (!holds) throw new Error(message);
}

class Entry {
  constructor(...parts) {
    const [base, ...names] = parts.map((part) => part.uri ?? part);
    this.uri = [base.replace(/\/$/, ''), ...names.map(encodeURI)].join('/');
  }
  get path() {
    return disk.pathOf(this.uri);
  }
  get name() {
    return posix.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
  step(operation, { mustExist = true } = {}) {
    disk.fault?.(operation, this.path);
    check(!mustExist || this.exists, `${this.uri} does not exist`);
  }
}

class Directory extends Entry {
  /** The user chooses a folder of another app's, unless `disk.cancelsPicking`. */
  static async pickDirectoryAsync() {
    await disk.whilePicking?.();
    if (disk.cancelsPicking) throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    return new Directory('content://chosen');
  }
  createFile(name) {
    const file = new File(this, name);
    file.step('create', { mustExist: false });
    if (file.exists) return this.createFile(name.replace(/\.\w+$/, ' (1)$&'));
    disk.outside.set(file.path, { bytes: Buffer.alloc(0) });
    return file;
  }
  get exists() {
    return disk.folders.has(this.path);
  }
  create({ intermediates, idempotent } = {}) {
    this.step('mkdir', { mustExist: false });
    check(idempotent || !this.exists, `${this.uri} already exists`);
    check(intermediates || this.parentDirectory.exists, `${this.uri} has no parent`);
    addFolder(this.path);
  }
  listAsRecords() {
    this.step('list');
    return [...disk.folders, ...disk.files.keys()]
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ isDirectory: disk.folders.has(path), uri: disk.container + encodeURI(path) }));
  }
  list() {
    return this.listAsRecords().map(({ isDirectory, uri }) => new (isDirectory ? Directory : File)(uri));
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    disk.folders.delete(this.path);
  }
}

const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w', Append: 'wa', Truncate: 'wt' };

class FileHandle {
  constructor(file, mode) {
    Object.assign(this, { file, mode, entry: file.volume.get(file.path) });
    if (mode === FileMode.Truncate) this.entry.bytes = Buffer.alloc(0);
    this.offset = mode === FileMode.Append ? this.size : 0;
    disk.handles.add(this);
  }
  get size() {
    return this.entry.bytes.length;
  }
  async readBytes(length) {
    await null;
    this.file.step('readBytes', { mustExist: false });
    check(disk.handles.has(this) && this.mode.includes('r'), 'The handle is closed or write-only');
    check(!this.entry.stream, 'Illegal seek');
    const bytes = new Uint8Array(this.entry.bytes.subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }
  async writeBytes(bytes) {
    await null;
    this.file.step('writeBytes', { mustExist: false });
    check(disk.handles.has(this) && this.mode.includes('w'), 'The handle is closed or read-only');
    const [before, end] = [this.entry.bytes, this.offset + bytes.length];
    check(this.file.volume === disk.outside || end <= (disk.freeBytes ?? Infinity), 'No space left on device');
    this.entry.bytes = Buffer.concat([before.subarray(0, this.offset), bytes, before.subarray(end)]);
    this.offset = end;
  }
  close() {
    disk.handles.delete(this);
  }
}

class File extends Entry {
  get volume() {
    return this.uri.startsWith('content:') ? disk.outside : disk.files;
  }
  get exists() {
    return this.volume.has(this.path);
  }
  get size() {
    return this.volume.get(this.path)?.bytes.length ?? 0;
  }
  get lastModified() {
    return this.volume.get(this.path)?.createdMs ?? null;
  }
  get extension() {
    return posix.extname(this.path);
  }
  create({ intermediates, overwrite } = {}) {
    this.step('create', { mustExist: false });
    check(overwrite || !this.exists, `${this.uri} already exists`);
    check(intermediates || this.parentDirectory.exists, `${this.uri} has no parent`);
    disk.put(this.path, '');
  }
  async write(content) {
    await null;
    this.writeSync(content);
  }
  writeSync(content) {
    this.step('write', { mustExist: false });
    check(this.parentDirectory.exists, `${this.uri} has no parent`);
    check(content.length <= (disk.freeBytes ?? Infinity), 'No space left on device');
    disk.put(this.path, content);
  }
  async bytes() {
    this.step('read');
    disk.reads.push(this.path);
    return new Uint8Array(this.volume.get(this.path).bytes);
  }
  async text() {
    return Buffer.from(await this.bytes()).toString();
  }
  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }
  open(mode = FileMode.ReadWrite) {
    this.step('open');
    return new FileHandle(this, mode);
  }
  async digest(algorithm) {
    this.step('digest');
    return createHash(algorithm.replace('-', '')).update(this.volume.get(this.path).bytes).digest('hex');
  }
  async copy(destination, options) {
    await null;
    this.place('copy', destination, options);
  }
  async move(destination, options) {
    await null;
    const target = this.place('move', destination, options);
    this.volume.delete(this.path);
    this.uri = target.uri;
  }
  place(operation, destination, { overwrite } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    this.step(operation);
    check(target.parentDirectory.exists, `${target.uri} has no parent`);
    check(overwrite || !target.exists, `${target.uri} already exists`);
    // Replacing is not atomic.
    if (target.exists) {
      disk.files.delete(target.path);
      this.step('replace');
    }
    const { stream, ...content } = this.volume.get(this.path);
    disk.files.set(target.path, content);
    return target;
  }
  delete() {
    this.step('delete');
    this.volume.delete(this.path);
  }
}

const Paths = {
  get document() {
    return new Directory(`${disk.container}Documents`);
  },
  get cache() {
    return new Directory(`${disk.container}Caches`);
  },
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

disk.reset();
beforeEach(disk.reset);

module.exports = { disk, Directory, File, FileMode, Paths };
