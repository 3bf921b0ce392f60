// A user's own words, as they are typed or arrive in a link.
import * as v from 'valibot';

export const MAX_NAME_CHARS = 60;

/** Control characters go, and so do the overrides that would turn the words around them backwards. */
export const asLine = (text: string): string => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();

export const plainText = (maxChars: number, clean: (text: string) => string): v.GenericSchema<string> =>
  v.pipe(v.string(), v.maxLength(maxChars), v.transform(clean));

export const NameSchema = v.pipe(plainText(MAX_NAME_CHARS, asLine), v.nonEmpty());
