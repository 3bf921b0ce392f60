import * as Speech from 'expo-speech';

export type Voice = Speech.Voice & { localService?: boolean };

/** A browser with no voices never answers. */
const LIST_TIMEOUT_MS = 1500;

const languageOf = (voice: Voice) => voice.language.toLowerCase().split(/[-_]/)[0];

/** A network voice would send the cue to a server. Browsers flag them; Google's engine names them. */
const isOnDevice = (voice: Voice) => voice.localService !== false && !/-network$/i.test(voice.identifier);

/** Lower is better. Apple lists novelty and robotic voices beside its natural ones, and Cantonese beside Mandarin. */
function rank(voice: Voice): number {
  if (/speech\.synthesis\.voice|eloquence/.test(voice.identifier) || /^zh[-_]HK/i.test(voice.language)) return 2;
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

  voiceFor: (language: string): Voice | undefined => voices.find((voice) => languageOf(voice) === language),

  /** Cuts off whatever is being said, since utterances would otherwise queue and fall behind. */
  say(text: string, voice: Voice): void {
    speaker.hush();
    Speech.speak(text, { voice: voice.identifier, language: languageOf(voice), useApplicationAudioSession: false });
  },

  hush(): void {
    if (voices.length > 0) void Speech.stop();
  },
};
