import { hash, randomBytes } from 'node:crypto';

import { SESSION_ID_LENGTH } from '@waypost/common';

export function generateSessionId(): string {
    return randomBytes(SESSION_ID_LENGTH).toString('base64url').slice(0, SESSION_ID_LENGTH);
}

/** An id has 126 random bits, so its hash needs neither a key nor a salt. */
export function hashSessionId(sessionId: string): Buffer {
    return hash('sha256', sessionId, 'buffer');
}
