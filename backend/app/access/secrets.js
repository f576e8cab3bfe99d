/** Tokens, codes and devices' keys are stored only as hashes. */
import { createHash } from 'node:crypto';

export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');
