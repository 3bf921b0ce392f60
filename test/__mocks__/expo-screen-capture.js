const { Platform } = require('react-native');

/** `capture` is whether screenshots and mirroring are blocked; `blur` is the strength of iOS's app switcher blur. */
const shield = { capture: false, blur: 0 };

async function setBlur(blur) {
  if (Platform.OS !== 'ios') throw new Error('App switcher protection is not available on android');
  shield.blur = blur;
}

module.exports = {
  shield,
  preventScreenCaptureAsync: async () => void (shield.capture = true),
  allowScreenCaptureAsync: async () => void (shield.capture = false),
  enableAppSwitcherProtectionAsync: (intensity = 0.5) => setBlur(intensity),
  disableAppSwitcherProtectionAsync: () => setBlur(0),
};
