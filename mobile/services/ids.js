/** Ids made on the device, so that a record sent twice is stored once. */
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no crypto of its own, and browsers offer randomUUID only over HTTPS.
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
