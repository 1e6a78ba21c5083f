import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import type {
    CreateAccountRequest,
    StaffAccount,
    StaffEnrolment,
    UpdateAccountRequest,
} from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { isUniqueViolation } from '../database/databaseErrors';
import { Clock } from '../gateway/clock';
import { CredentialService } from './credential.service';
import { StaffAccountEntity, toStaffAccount } from './interfaces/staffAccount.entity';
import { StaffSessionEntity } from './interfaces/staffSession.entity';

@Injectable()
export class StaffService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly credentialService: CredentialService,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    async listAccounts(): Promise<StaffAccount[]> {
        const accounts = await this.dataSource.manager.find(StaffAccountEntity, {
            order: { email: 'ASC' },
        });
        return accounts.map(toStaffAccount);
    }

    async createAccount(
        actor: Actor,
        { email, role }: CreateAccountRequest,
    ): Promise<StaffEnrolment> {
        const credentials = this.credentialService.generateCredentials(email);
        const storedCredentials = await this.credentialService.protectCredentials(credentials);
        try {
            return await this.dataSource.transaction(async (manager) => {
                const account = await manager.save(StaffAccountEntity, {
                    ...storedCredentials,
                    email,
                    role,
                    createdAt: this.clock.getNow(),
                });
                await this.auditService.recordEvent(
                    { actor, action: 'account.create', target: email, details: { role } },
                    manager,
                );
                return { account: toStaffAccount(account), ...credentials };
            });
        } catch (error) {
            throw isUniqueViolation(error)
                ? new ConflictException(`email ${email} already has an account`)
                : error;
        }
    }

    /** Refuses the actor's own account, so that an administrator cannot become a rescuer. */
    async updateAccount(
        actor: StaffAccount,
        accountId: string,
        changes: UpdateAccountRequest,
    ): Promise<StaffAccount> {
        return this.dataSource.transaction(async (manager) => {
            const account = await this.lockAccount(manager, accountId);
            if (account.id === actor.id) {
                throw new ConflictException(`id ${accountId} is the administrator's own account`);
            }
            await manager.update(StaffAccountEntity, accountId, changes);
            if (changes.isDisabled) {
                await manager.delete(StaffSessionEntity, { accountId });
            }
            await this.auditService.recordEvent(
                { actor, action: 'account.update', target: account.email, details: changes },
                manager,
            );
            return toStaffAccount({ ...account, ...changes });
        });
    }

    /** Replaces the password and the TOTP secret, and ends the account's sessions. */
    async resetCredentials(actor: Actor, accountId: string): Promise<StaffEnrolment> {
        return this.dataSource.transaction(async (manager) => {
            const account = await this.lockAccount(manager, accountId);
            const credentials = this.credentialService.generateCredentials(account.email);
            const storedCredentials = await this.credentialService.protectCredentials(credentials);
            await manager.update(StaffAccountEntity, accountId, storedCredentials);
            await manager.delete(StaffSessionEntity, { accountId });
            await this.auditService.recordEvent(
                { actor, action: 'account.resetCredentials', target: account.email },
                manager,
            );
            return { account: toStaffAccount(account), ...credentials };
        });
    }

    private async lockAccount(manager: EntityManager, id: string): Promise<StaffAccountEntity> {
        const account = await manager.findOne(StaffAccountEntity, {
            where: { id },
            lock: { mode: 'pessimistic_write' },
        });
        if (!account) {
            throw new NotFoundException(`No account has id ${id}`);
        }
        return account;
    }
}
