import type { Authenticator } from './authenticator';

/** In the authenticator's data, the flags follow a 32-byte hash. */
const FLAGS_AT = 32;
const USER_VERIFIED = 0b100;
const ES256 = -7;
const RS256 = -257;

const random = () => crypto.getRandomValues(new Uint8Array(32));

async function makeKey(name: string): Promise<{ id: ArrayBuffer; data: ArrayBuffer }> {
  const { rawId, response } = (await navigator.credentials.create({
    publicKey: {
      challenge: random(),
      rp: { name },
      user: { id: random(), name, displayName: name },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      // Only this device's own screen lock counts: anybody could bring a security key.
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
        residentKey: 'discouraged',
      },
    },
  })) as PublicKeyCredential;
  return { id: rawId, data: (response as AuthenticatorAttestationResponse).getAuthenticatorData() };
}

async function signWith(key: string): Promise<{ id: ArrayBuffer; data: ArrayBuffer }> {
  const id = Uint8Array.from(atob(key), (character) => character.charCodeAt(0));
  const { rawId, response } = (await navigator.credentials.get({
    publicKey: {
      challenge: random(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  })) as PublicKeyCredential;
  return { id: rawId, data: (response as AuthenticatorAssertionResponse).authenticatorData };
}

export const authenticator: Authenticator = {
  usesKey: true,

  // WebAuthn is missing on plain HTTP.
  isAvailable: async () =>
    'PublicKeyCredential' in window && PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),

  /** Rejects alike for a cancelled prompt, a wrong face and a lost key: browsers do not tell them apart. */
  async verify(key, { appName }) {
    if (!(await authenticator.isAvailable())) return { refusal: 'noAuthenticator' };
    const { id, data } = await (key ? signWith(key) : makeKey(appName));
    if (!(new Uint8Array(data)[FLAGS_AT] & USER_VERIFIED)) return { refusal: 'failed' };
    return { key: btoa(String.fromCharCode(...new Uint8Array(id))) };
  },
};
