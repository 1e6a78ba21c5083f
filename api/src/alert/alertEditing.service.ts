import { isDeepStrictEqual } from 'node:util';

import { ConflictException, HttpStatus, Injectable, NotFoundException } from '@nestjs/common';
import {
    isNotifiableChange,
    type AlertDraft,
    type ManagedAlert,
    type PublishAlertRequest,
    type UpdateAlertRequest,
} from '@waypost/common';
import { DataSource, type EntityManager } from 'typeorm';

import { AuditService, type Actor } from '../audit/audit.service';
import { Clock } from '../gateway/clock';
import { ProblemException } from '../http/problem.exception';
import { PushQueueService } from '../push/pushQueue.service';
import { AlertQueryService } from './alertQuery.service';
import { AlertWriterService } from './alertWriter.service';
import { describeForAudit } from './describeForAudit';
import { AlertEntity, toStoredAlert, type AlertRevision } from './interfaces/alert.entity';

function createFieldException(field: keyof AlertDraft, message: string): ProblemException {
    const errors = [{ path: `draft.${field}`, message }];
    return new ProblemException(HttpStatus.BAD_REQUEST, message, { errors });
}

/** Its error messages are shown to editors. */
@Injectable()
export class AlertEditingService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly alertQuery: AlertQueryService,
        private readonly alertWriter: AlertWriterService,
        private readonly pushQueue: PushQueueService,
        private readonly auditService: AuditService,
        private readonly clock: Clock,
    ) {}

    async listAlerts(): Promise<ManagedAlert[]> {
        return this.addDeliveries(await this.alertQuery.listAlerts());
    }

    async getAlert(id: string): Promise<ManagedAlert> {
        const [alert] = await this.addDeliveries([
            await this.findAlert(this.dataSource.manager, id),
        ]);
        return alert as ManagedAlert;
    }

    async publishAlert(
        actor: Actor,
        { id, draft }: PublishAlertRequest,
        { isSample = false } = {},
    ): Promise<ManagedAlert> {
        const content = this.validateContent(draft);
        await this.dataSource.transaction(async (manager) => {
            await this.alertWriter.lockAlerts(manager);
            const existing = await manager.findOneBy(AlertEntity, { id });
            if (!existing) {
                await this.saveAndAudit(manager, actor, 'alert.publish', null, {
                    id,
                    content,
                    issuedAt: this.clock.getNow(),
                    withdrawnAt: null,
                    feedName: null,
                    feedAlert: null,
                    editStatus: null,
                    isSample,
                });
            } else if (!isDeepStrictEqual(existing.content, content)) {
                throw new ConflictException(
                    'This alert is already published. Open it from the list of alerts to edit it.',
                );
            }
        });
        return this.getAlert(id);
    }

    updateAlert(
        actor: Actor,
        id: string,
        { version, draft }: UpdateAlertRequest,
    ): Promise<ManagedAlert> {
        const content = this.validateContent(draft);
        return this.changeAlert(actor, 'alert.update', { id, version }, (current, now) => {
            if (content.type !== current.content.type) {
                throw createFieldException('type', 'The type of a published alert cannot change.');
            }
            const isIssuedAgain = isNotifiableChange(
                toStoredAlert(current),
                { ...content, withdrawnAt: null },
                now.getTime(),
            );
            return { content, withdrawnAt: null, issuedAt: isIssuedAgain ? now : current.issuedAt };
        });
    }

    withdrawAlert(actor: Actor, id: string, version: number): Promise<ManagedAlert> {
        return this.changeAlert(actor, 'alert.withdraw', { id, version }, (current, now) => ({
            withdrawnAt: current.withdrawnAt ?? now,
        }));
    }

    private async changeAlert(
        actor: Actor,
        action: string,
        { id, version }: { id: string; version: number },
        getChanges: (current: AlertEntity, now: Date) => Partial<AlertRevision>,
    ): Promise<ManagedAlert> {
        await this.dataSource.transaction(async (manager) => {
            await this.alertWriter.lockAlerts(manager);
            const current = await this.findAlert(manager, id);
            if (current.version !== version) {
                throw new ConflictException(
                    'This alert changed after you opened it. Check the newer version, then try again.',
                );
            }
            await this.saveAndAudit(manager, actor, action, current, {
                ...current,
                ...getChanges(current, this.clock.getNow()),
                editStatus: current.feedName === null ? null : 'kept',
            });
        });
        return this.getAlert(id);
    }

    private async saveAndAudit(
        manager: EntityManager,
        actor: Actor,
        action: string,
        current: AlertEntity | null,
        revision: AlertRevision,
    ): Promise<void> {
        const alert = await this.alertWriter.saveAlert(manager, current, revision);
        await this.auditService.recordEvent(
            { actor, action, target: alert.id, details: describeForAudit(alert) },
            manager,
        );
    }

    /** Normalizes `expiresAt` to UTC, the form in which a feed's value is stored and compared. */
    private validateContent(draft: AlertDraft): AlertDraft {
        const expiresAt = draft.expiresAt === null ? null : new Date(draft.expiresAt);
        if (expiresAt !== null && expiresAt <= this.clock.getNow()) {
            throw createFieldException('expiresAt', 'Choose an end time in the future.');
        }
        return { ...draft, expiresAt: expiresAt?.toISOString() ?? null };
    }

    private async findAlert(manager: EntityManager, id: string): Promise<AlertEntity> {
        const alert = await manager.findOneBy(AlertEntity, { id });
        if (!alert) {
            throw new NotFoundException('This alert does not exist.');
        }
        return alert;
    }

    private async addDeliveries(alerts: AlertEntity[]): Promise<ManagedAlert[]> {
        const deliveries = await this.pushQueue.getDeliveryCounts(alerts.map(({ id }) => id));
        return alerts.map((alert) => ({
            ...toStoredAlert(alert),
            feedName: alert.feedName,
            editStatus: alert.editStatus,
            deliveries: deliveries.get(alert.id) ?? [],
        }));
    }
}
