import type { StaffAccount } from '@waypost/common';

export const SESSION_COOKIE_NAME = 'waypost_session';
export const SESSION_DURATION_SECONDS = 12 * 60 * 60;

/** What Passport stores in `request.user`. */
export interface StaffSession {
    id: string;
    account: StaffAccount;
}

export interface SessionTokenPayload {
    sessionId: string;
}
