/** Only Chromium lends a test its authenticator. This one answers with as much of WebAuthn as the app reads. */
function standIn() {
  const FLAGS = { at: 32, presentAndVerified: 0b101 };
  async function answer() {
    if (sessionStorage.getItem('recognised') === 'false') throw new DOMException('Refused.', 'NotAllowedError');
    const authenticatorData = new Uint8Array(37).fill(FLAGS.presentAndVerified, FLAGS.at, FLAGS.at + 1).buffer;
    const response = { authenticatorData, getAuthenticatorData: () => authenticatorData };
    return { rawId: Uint8Array.of(1, 2, 3).buffer, response };
  }
  window.PublicKeyCredential = { isUserVerifyingPlatformAuthenticatorAvailable: async () => true };
  Object.defineProperty(navigator, 'credentials', { value: { create: answer, get: answer } });
}

/** Gives the page's browser a screen lock. `recognise(false)` makes it refuse; `forget()` removes its passkeys. */
export async function addAuthenticator(page) {
  if (!page.context) {
    await page.addInitScript(standIn);
    return { recognise: (known) => page.evaluate((value) => sessionStorage.setItem('recognised', value), known) };
  }
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  const send = (command, options) => session.send(`WebAuthn.${command}`, { authenticatorId, ...options });
  return {
    recognise: (isUserVerified) => send('setUserVerified', { isUserVerified }),
    forget: () => send('clearCredentials'),
    remove: () => send('removeVirtualAuthenticator'),
    /** Signs without having checked the user. */
    skipCheck: () => send('setResponseOverrideBits', { isBadUV: true }),
  };
}
