import { HttpStatus, Injectable, UnauthorizedException } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import type { ChangePasswordRequest, LoginRequest, StaffAccount } from '@waypost/common';
import { DataSource, Not } from 'typeorm';

import { AuditService } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { ProblemException } from '../http/problem.exception';
import { CredentialService } from '../staff/credential.service';
import { StaffAccountEntity, toStaffAccount } from '../staff/interfaces/staffAccount.entity';
import { StaffSessionEntity } from '../staff/interfaces/staffSession.entity';
import type { StaffSession } from './interfaces/staffSession';
import { LoginThrottleService } from './loginThrottle.service';
import { SessionService } from './session.service';

interface Login {
    account: StaffAccount;
    sessionToken: string;
}

@Injectable()
export class AuthService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly credentialService: CredentialService,
        private readonly sessionService: SessionService,
        private readonly throttleService: LoginThrottleService,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    /** Every refusal is the same 401, so that it reveals neither the account nor the wrong field. */
    async logIn({ email, password, totpCode }: LoginRequest, address: string): Promise<Login> {
        await this.throttleService.countAttempt({ email, address });
        const account = await this.dataSource.manager.findOneBy(StaffAccountEntity, { email });
        const isPasswordValid = await this.credentialService.verifyPassword(account, password);
        const login = account && isPasswordValid && (await this.startSession(account, totpCode));
        if (!login) {
            await this.auditService.recordEvent({
                actor: null,
                action: 'staff.loginFailed',
                target: email,
            });
            throw new UnauthorizedException('email, password or totpCode is incorrect');
        }
        await this.throttleService.refundAttempt({ email, address });
        return login;
    }

    async logOut({ id, account }: StaffSession): Promise<void> {
        await this.dataSource.transaction(async (manager) => {
            await manager.delete(StaffSessionEntity, id);
            await this.auditService.recordEvent(
                { actor: account, action: 'staff.logout' },
                manager,
            );
        });
    }

    async changePassword(
        session: StaffSession,
        { currentPassword, newPassword }: ChangePasswordRequest,
        address: string,
    ): Promise<void> {
        const { id, email } = session.account;
        await this.throttleService.countAttempt({ email, address });
        const account = await this.dataSource.manager.findOneByOrFail(StaffAccountEntity, { id });
        if (!(await this.credentialService.verifyPassword(account, currentPassword))) {
            throw new ProblemException(HttpStatus.BAD_REQUEST, 'currentPassword is incorrect', {
                errors: [{ path: 'currentPassword', message: 'is incorrect' }],
            });
        }
        await this.throttleService.refundAttempt({ email, address });
        const passwordHash = await hash(newPassword);
        await this.dataSource.transaction(async (manager) => {
            await manager.update(StaffAccountEntity, id, { passwordHash });
            await manager.delete(StaffSessionEntity, { accountId: id, id: Not(session.id) });
            await this.auditService.recordEvent(
                { actor: account, action: 'staff.changePassword' },
                manager,
            );
        });
    }

    /** Locks the account, so that two requests cannot both use one code. */
    private startSession(
        { id, passwordHash }: StaffAccountEntity,
        totpCode: string,
    ): Promise<Login | null> {
        return this.dataSource.transaction(async (manager) => {
            const account = await manager.findOne(StaffAccountEntity, {
                where: { id, passwordHash, isDisabled: false },
                lock: { mode: 'pessimistic_write' },
            });
            const totpStep =
                account && this.credentialService.findUnusedTotpStep(account, totpCode);
            if (!account || !totpStep) {
                return null;
            }
            const changes = { lastTotpStep: String(totpStep), lastLoginAt: this.clock.getNow() };
            await manager.update(StaffAccountEntity, id, changes);
            await this.auditService.recordEvent({ actor: account, action: 'staff.login' }, manager);
            return {
                account: toStaffAccount({ ...account, ...changes }),
                sessionToken: await this.sessionService.createSession(manager, id),
            };
        });
    }
}
