/** Where the app lives, as links see it. */
export const page = {
  /** What every link to this app starts with. */
  linkPrefix: 'eyekit://',
  /** Tells the host the language of the interface. A phone needs no telling. */
  setLanguage(_language: string, _direction: 'ltr' | 'rtl'): void {},
};
