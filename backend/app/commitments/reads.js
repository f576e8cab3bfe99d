/** Orders and subcontracts as they are answered. */
import { COMMITMENT } from '#rules';

import { findWithFiles, listWithFiles } from '../books/attached.js';

export const readCommitment = (call, id) => findWithFiles(call, COMMITMENT, id);

export const listCommitments = (call) => listWithFiles(call, COMMITMENT);
