import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DataSource, LessThanOrEqual, MoreThan, type EntityManager } from 'typeorm';

import { Clock } from '../gateway/clock';
import { toStaffAccount } from '../staff/interfaces/staffAccount.entity';
import { StaffSessionEntity } from '../staff/interfaces/staffSession.entity';
import {
    SESSION_DURATION_SECONDS,
    type SessionTokenPayload,
    type StaffSession,
} from './interfaces/staffSession';

export const SESSION_KEY_PURPOSE = 'staffSession';

@Injectable()
export class SessionService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly jwtService: JwtService,
        private readonly clock: Clock,
    ) {}

    /** Returns the signed token for the session cookie. */
    async createSession(manager: EntityManager, accountId: string): Promise<string> {
        const expiresAt = new Date(this.clock.getNow().getTime() + SESSION_DURATION_SECONDS * 1000);
        const session = await manager.save(StaffSessionEntity, { accountId, expiresAt });
        return this.jwtService.sign({ sessionId: session.id } satisfies SessionTokenPayload);
    }

    async findSession(id: string): Promise<StaffSession | null> {
        const [session] = await this.dataSource.manager.find(StaffSessionEntity, {
            where: { id, expiresAt: MoreThan(this.clock.getNow()), account: { isDisabled: false } },
            relations: { account: true },
        });
        return session ? { id, account: toStaffAccount(session.account) } : null;
    }

    async deleteExpiredSessions(): Promise<void> {
        await this.dataSource.manager.delete(StaffSessionEntity, {
            expiresAt: LessThanOrEqual(this.clock.getNow()),
        });
    }
}
