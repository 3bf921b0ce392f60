import * as v from 'valibot';

export const MAX_NAME_CHARS = 60;

/** One line of text. Control characters go, and so do the overrides that would turn the words around it backwards. */
export const plainText = (maxChars: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.maxLength(maxChars),
    v.transform((text) => text.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim()),
  );

export const NameSchema = v.pipe(plainText(MAX_NAME_CHARS), v.nonEmpty());
