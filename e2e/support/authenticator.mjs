/** Gives the page's browser a screen lock. `recognise(false)` makes it refuse; `forget()` removes its passkeys. */
export async function addAuthenticator(page) {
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
