/** In characters of up to four bytes. File systems allow 255 bytes for the whole name. */
const PART_MAX_LENGTH = 32;
const EXTENSION_MAX_LENGTH = 8;

/** Keeps letters and digits of any script, so that no text can act as a path, an extension or a direction mark. */
function plain(text: string): string {
  const words = text.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, PART_MAX_LENGTH).join('').replace(/-$/, '');
}

function localStamp(isoDate: string): string {
  const date = new Date(isoDate);
  const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString();
  return local.slice(0, 16).replace('T', '-').replace(':', '');
}

interface Parts {
  /** The tool, or what else the item is, in the app's own ASCII words. */
  kind: string;
  /** Null leaves the date out. */
  createdAt: string | null;
  /** Only when the user has asked for it. */
  label?: string | null;
  extension: string;
}

/** A name for an exported file, such as `optokinetic-2027-01-06-0925.mp4`. */
export function exportName({ kind, createdAt, label, extension }: Parts): string {
  const stem = [plain(kind), createdAt && localStamp(createdAt), plain(label ?? '')].filter(Boolean).join('-');
  const suffix = extension.toLowerCase().replace(/[^a-z0-9]/g, '');
  return `${stem}.${suffix.slice(0, EXTENSION_MAX_LENGTH) || 'bin'}`;
}
