const { AppState, Platform } = require('react-native');

/**
 * iOS changes the system's brightness, unless the app is in the background. Android lays an override on it, which only
 * its restore call removes.
 */
const backlight = { system: 0.3, override: null, level: () => backlight.override ?? backlight.system };

beforeEach(() => void Object.assign(backlight, { system: 0.3, override: null }));

module.exports = {
  backlight,
  getBrightnessAsync: async () => backlight.level(),
  async setBrightnessAsync(value) {
    if (Platform.OS === 'android') backlight.override = value;
    else if (AppState.currentState !== 'background') backlight.system = value;
  },
  restoreSystemBrightnessAsync: async () => void (backlight.override = null),
};
