// For `runOnPhoneCode`: restores the file `from` on an empty phone, and backs that phone up to the file `to`.
import { readFileSync, writeFileSync } from 'node:fs';

import { sheet } from 'expo-sharing';

import { shareBackup } from '../../src/backup/backUp';
import { planRestore, restore } from '../../src/backup/restore';

const uncounted = () => () => {};

async function passOn([from, fromCode, to, toCode]) {
  const bytes = readFileSync(from);
  const source = { sizeBytes: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
  await restore(await planRestore(source, fromCode, uncounted), { withSettings: true }, uncounted);
  await shareBackup(toCode, uncounted);
  writeFileSync(to, sheet.shared[0].bytes);
}

void passOn(process.argv.slice(2));
