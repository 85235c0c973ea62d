import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** Passes the random bytes in, because Hermes has no global `crypto` for uuid to read. */
export function createSessionId() {
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}
