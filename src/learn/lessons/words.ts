import { t } from 'i18next';

import type { Key, Phrase } from '@/i18n/language';
import { asLine, plainText } from '@/i18n/plainText';
import { useSettings } from '@/storage/settings';

const MAX_INSTRUCTION_CHARS = 200;
const MAX_TEXT_CHARS = 300;

/** A built-in lesson's words come from the catalogue. A teacher's are plain text, and are never looked up in it. */
export type Words = (Phrase & { inInches?: Key }) | string;

/** A sentence that states a distance has a second form, since a voice needs the unit as a word in its right case. */
export function phraseOf({ key, inInches }: Exclude<Words, string>): Phrase {
  return { key: useSettings.getState().distanceUnit === 'in' && inInches ? inInches : key };
}

export const textOf = (words: Words): string => (typeof words === 'string' ? words : t(phraseOf(words).key));

const asLines = (text: string) =>
  text
    .split(/[\r\n]/)
    .map(asLine)
    .filter(Boolean)
    .join('\n');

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
