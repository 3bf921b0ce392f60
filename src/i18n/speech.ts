import i18next from 'i18next';

import { speaker } from '@/device/speaker';
import { useSettings } from '@/storage/settings';

import type { Phrase } from './language';

/** The language that cues are spoken in: the chosen one if it has a voice, else English, else none. */
export function spokenLanguage(): string | undefined {
  return [i18next.language, 'en'].find((language) => speaker.voiceFor(language));
}

/** Whether words of this language are heard, so that they need not be written too. */
export const cuesAreSpoken = (language = i18next.language): boolean =>
  useSettings.getState().voiceCues && speaker.voiceFor(language) !== undefined;

/** Says a cue, if voice cues are on, and returns at once. */
export function speak({ key, count }: Phrase): void {
  const lng = spokenLanguage();
  if (lng && useSettings.getState().voiceCues) speaker.say(i18next.t(key, { lng, count }), speaker.voiceFor(lng)!);
}

/** Says a user's own words as they stand. Only a voice of their language can read them, so English does not stand in. */
export function speakText(text: string, language: string): void {
  const voice = speaker.voiceFor(language);
  if (voice && text && useSettings.getState().voiceCues) speaker.say(text, voice);
}
