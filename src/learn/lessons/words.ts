import { t } from 'i18next';
import * as v from 'valibot';

import type { Key, Phrase } from '@/i18n/language';
import { useSettings } from '@/storage/settings';

export const MAX_NAME_CHARS = 60;
export const MAX_INSTRUCTION_CHARS = 200;
export const MAX_TEXT_CHARS = 300;

/** A built-in lesson's words come from the catalogue. A teacher's are plain text, and are never looked up in it. */
export type Words = (Phrase & { inInches?: Key }) | string;

/** A sentence that states a distance has a second form, since a voice needs the unit as a word in its right case. */
export function phraseOf({ key, inInches }: Exclude<Words, string>): Phrase {
  return { key: useSettings.getState().distanceUnit === 'in' && inInches ? inInches : key };
}

export const textOf = (words: Words): string => (typeof words === 'string' ? words : t(phraseOf(words).key));

/** Control characters go, and so do the overrides that would turn the words around them backwards. */
const asLine = (text: string) => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

const asLines = (text: string) =>
  text
    .split(/[\r\n]/)
    .map(asLine)
    .filter(Boolean)
    .join('\n');

const plainText = (maxChars: number, clean: (text: string) => string) =>
  v.pipe(v.string(), v.maxLength(maxChars), v.transform(clean));

export const NameSchema = v.pipe(plainText(MAX_NAME_CHARS, asLine), v.nonEmpty());
export const InstructionSchema = plainText(MAX_INSTRUCTION_CHARS, asLine);
/** It keeps its lines. */
export const TextSchema = plainText(MAX_TEXT_CHARS, asLines);

const SPOKEN_CHARS_S = 15;
const BREATH_S = 2;
const SHORTEST_BRIEFING_S = 4;

/** How long an instruction stands before its step begins. A voice cannot be trusted to say when it has finished. */
export function briefingS(instruction: string): number {
  // A Chinese or Japanese character takes about as long to say as three letters.
  const chars = instruction.replace(/[\u3040-\u9fff]/g, '...').length;
  return Math.max(SHORTEST_BRIEFING_S, Math.ceil(BREATH_S + chars / SPOKEN_CHARS_S));
}
