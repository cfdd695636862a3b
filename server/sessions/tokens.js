import { createSigner, createVerifier } from 'fast-jwt';

const STAFF_TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

export function createTokenService({ settings, clock }) {
  const signClaims = createSigner({ key: settings.jwtSecret, algorithm: 'HS256' });
  // Expiry is checked below, against the injected clock.
  const verifySignature = createVerifier({
    key: settings.jwtSecret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });
  const getEpochSeconds = () => Math.floor(clock.now().getTime() / 1000);

  return {
    /**
     * `id` is a membership id for the role "guest", and a user id for "staff" and "owner".
     * An account without a hostel has the role "staff" and a null `hostelId`.
     * A guest token has no expiry: the stay bounds it, and DELETE /me accepts it afterwards.
     */
    sign({ id, role, hostelId, sessionVersion }) {
      const expiry = role === 'guest' ? {} : { exp: getEpochSeconds() + STAFF_TOKEN_LIFETIME_SECONDS };
      return signClaims({ sub: id, role, hostelId, sessionVersion, ...expiry });
    },

    /** Returns the claims of `token`, or null when it is malformed, forged or expired. */
    verify(token) {
      if (typeof token !== 'string') return null;
      try {
        const claims = verifySignature(token);
        return claims.exp <= getEpochSeconds() ? null : claims;
      } catch {
        return null;
      }
    },
  };
}
