import * as Speech from 'expo-speech';

import { withRegion } from './locale';

export type Voice = Speech.Voice & { localService?: boolean };

/** A browser with no voices never answers. */
const LIST_TIMEOUT_MS = 1500;

const tagOf = (voice: Voice) => voice.language.toLowerCase().replaceAll('_', '-');
const languageOf = (voice: Voice) => tagOf(voice).split('-')[0];

/** A network voice would send the cue to a server. Browsers flag them; Google's engine names them. */
const isOnDevice = (voice: Voice) => voice.localService !== false && !/-network$/i.test(voice.identifier);

const LAST_RESORT = 2;

/** Lower is better. Apple lists novelty and robotic voices beside its natural ones, and Cantonese beside Mandarin. */
function rank(voice: Voice): number {
  if (/speech\.synthesis\.voice|eloquence/.test(voice.identifier) || tagOf(voice) === 'zh-hk') return LAST_RESORT;
  return /-local$/i.test(voice.identifier) || voice.quality === 'Enhanced' ? 0 : 1;
}

let voices: Voice[] = [];

export const speaker = {
  /** Android's engine starts lazily and may list nothing at first, so this is called again before voices are needed. */
  async loadVoices(): Promise<void> {
    const listed = Speech.getAvailableVoicesAsync().then(
      (all) => void (voices = all.filter(isOnDevice).sort((a, b) => rank(a) - rank(b))),
      () => {}, // No speech engine: the written cues carry on.
    );
    await Promise.race([listed, new Promise((resolve) => setTimeout(resolve, LIST_TIMEOUT_MS))]);
  },

  /** The device's own region comes first: that voice has the user's accent, and is the likeliest to be installed. */
  voiceFor(language: string): Voice | undefined {
    const spoken = voices.filter((voice) => languageOf(voice) === language);
    const tag = withRegion(language).toLowerCase();
    return spoken.find((voice) => tagOf(voice) === tag && rank(voice) < LAST_RESORT) ?? spoken[0];
  },

  /** Cuts off whatever is being said, since utterances would otherwise queue and fall behind. */
  say(text: string, voice: Voice): void {
    speaker.hush();
    Speech.speak(text, { voice: voice.identifier, language: languageOf(voice), useApplicationAudioSession: false });
  },

  hush(): void {
    if (voices.length > 0) void Speech.stop();
  },
};
