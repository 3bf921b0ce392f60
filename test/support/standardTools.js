// Opens and makes backups without the app's code: with http_ece and the system's tar.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { dirname, join, sep } = require('node:path');

const ece = require('http_ece');

const keyOf = (code) => Buffer.from(code.replace(/[\s-]/g, ''), 'hex');

function inScratchFolder(job) {
  const folder = fs.mkdtempSync(join(tmpdir(), 'eyekit-'));
  try {
    return job(folder);
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

const decrypt = (file, code) => ece.decrypt(Buffer.from(file), { version: 'aes128gcm', key: keyOf(code) });
const encrypt = (plain, code, options) =>
  ece.encrypt(Buffer.from(plain), { version: 'aes128gcm', key: keyOf(code), ...options });

/** The bytes of each entry, by name. */
const unpack = (file, code) =>
  inScratchFolder((folder) => {
    execFileSync('tar', ['-xf', '-'], { cwd: folder, input: decrypt(file, code) });
    const names = fs
      .readdirSync(folder, { recursive: true })
      .filter((name) => fs.statSync(join(folder, name)).isFile());
    return Object.fromEntries(names.map((name) => [name.replaceAll(sep, '/'), fs.readFileSync(join(folder, name))]));
  });

/** The reverse. `format` is tar's, and the other options are http_ece's. */
const pack = (entries, code, { format, ...options } = {}) =>
  inScratchFolder((folder) => {
    for (const [name, content] of Object.entries(entries)) {
      fs.mkdirSync(dirname(join(folder, name)), { recursive: true });
      fs.writeFileSync(join(folder, name), content);
    }
    const flags = [...(format ? [`--format=${format}`] : []), '-cf', '-', '.'];
    return encrypt(execFileSync('tar', flags, { cwd: folder, maxBuffer: Infinity }), code, options);
  });

module.exports = { decrypt, encrypt, pack, unpack };
