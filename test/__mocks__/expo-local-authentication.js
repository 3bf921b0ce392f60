const { Platform } = require('react-native');

const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

/**
 * `level` is what the device has enrolled. Each prompt is listed in `prompts` and takes the next of `answers`, or else
 * succeeds. An answer is a result, a promise of one, or an error to reject with.
 */
const device = {};
let prompting = false;

beforeEach(() => {
  Object.assign(device, { level: SecurityLevel.BIOMETRIC_STRONG, answers: [], prompts: [] });
  prompting = false;
});

async function authenticateAsync(options) {
  device.prompts.push(options);
  if (prompting) return { success: false, error: 'app_cancel' };
  if (device.level === SecurityLevel.NONE) {
    return { success: false, error: Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled' };
  }
  prompting = true;
  const answer = await (device.answers.shift() ?? { success: true });
  prompting = false;
  if (answer instanceof Error) throw answer;
  return answer;
}

module.exports = { device, SecurityLevel, authenticateAsync, getEnrolledLevelAsync: async () => device.level };
