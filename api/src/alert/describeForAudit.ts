import { localizeText, type AuditDetails } from '@waypost/common';

import type { AlertEntity } from './interfaces/alert.entity';

/** The audit log is the only record of an alert's earlier versions, so it holds the whole text. */
export function describeForAudit({ content, version }: AlertEntity): AuditDetails {
    const destinationParts = [content.destination, content.scope].flatMap((text) =>
        text === null ? [] : [localizeText(text, 'en')],
    );
    return {
        version,
        type: content.type,
        level: content.level,
        ...(destinationParts.length > 0 && { destination: destinationParts.join(', ') }),
        title: Object.values(content.title).join(' / '),
        message: Object.values(content.body).join(' / '),
        ...(content.expiresAt !== null && { expiresAt: content.expiresAt }),
    };
}
