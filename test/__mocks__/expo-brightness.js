const { Platform } = require('react-native');

/** iOS changes the system's brightness. Android lays an override on it, which only its restore call removes. */
const backlight = { system: 0.3, override: null, level: () => backlight.override ?? backlight.system };

beforeEach(() => void Object.assign(backlight, { system: 0.3, override: null }));

module.exports = {
  backlight,
  getBrightnessAsync: async () => backlight.level(),
  setBrightnessAsync: async (value) => void (backlight[Platform.OS === 'ios' ? 'system' : 'override'] = value),
  restoreSystemBrightnessAsync: async () => void (backlight.override = null),
};
