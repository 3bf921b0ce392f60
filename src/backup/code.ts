import { randomBytes } from '@/device/cipher';

/** A code is the key itself: 16 bytes, as 32 hex digits in upper case. */
export const CODE_LENGTH = 32;

export const newCode = (): string =>
  Array.from(randomBytes(CODE_LENGTH / 2), (byte) => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase();

/** In groups of four. */
export const groupsOf = (code: string): string[] => code.match(/.{4}/g)!;
export const formatCode = (code: string): string => groupsOf(code).join('-');

/** What a digit is mistaken for on paper, or typed as on a Cyrillic keyboard. */
const LOOKALIKES: Partial<Record<string, string>> = { O: '0', I: '1', L: '1', О: '0', А: 'A', В: 'B', С: 'C', Е: 'E' };

/** Spaces, dashes, quotation marks and other punctuation, invisible marks, and the dashes of a Japanese keyboard. */
const SEPARATORS = /[\s\p{P}\p{Cf}\u2212\u30fc\u0640]/gu;

export type TypedCode =
  { code: string } | { fault: 'character'; character: string } | { fault: 'length'; count: number };

export function parseCode(typed: string): TypedCode {
  const characters = [...typed.normalize('NFKC').replace(SEPARATORS, '')];
  const digits = characters.map((character) => {
    if (/[\u0660-\u0669\u06f0-\u06f9]/.test(character)) return String(character.charCodeAt(0) & 15);
    return LOOKALIKES[character.toUpperCase()] ?? character.toUpperCase();
  });
  const wrong = digits.findIndex((digit) => !/^[\dA-F]$/.test(digit));
  if (wrong >= 0) return { fault: 'character', character: characters[wrong] };
  return digits.length === CODE_LENGTH ? { code: digits.join('') } : { fault: 'length', count: digits.length };
}
