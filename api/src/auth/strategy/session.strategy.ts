import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import passport from 'passport';
import { Strategy } from 'passport-jwt';

import { KeyService } from '../../key/key.service';
import { SESSION_COOKIE_NAME, type SessionTokenPayload } from '../interfaces/staffSession';
import { SESSION_KEY_PURPOSE, SessionService } from '../session.service';

/** Authenticates the session cookie. The account is read on every request, never cached. */
@Injectable()
export class SessionStrategy extends Strategy {
    readonly registeredName = `session-${randomUUID()}`;

    constructor(keyService: KeyService, sessionService: SessionService) {
        super(
            {
                jwtFromRequest: (request: FastifyRequest) =>
                    request.cookies[SESSION_COOKIE_NAME] ?? null,
                secretOrKey: keyService.deriveKey(SESSION_KEY_PURPOSE),
                algorithms: ['HS256'],
            },
            ({ sessionId }: SessionTokenPayload, done) => {
                sessionService.findSession(sessionId).then((session) => done(null, session), done);
            },
        );
        passport.use(this.registeredName, this);
    }
}
