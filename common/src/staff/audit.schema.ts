import { z } from 'zod';

import { dateTimeSchema } from '../fields';
import { mobileNumberSchema } from '../tracking';

export const MAX_AUDIT_PAGE_SIZE = 200;

export const auditDetailsSchema = z.record(
    z.string(),
    z.union([z.string(), z.number(), z.boolean(), z.null()]),
);
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

export const auditEntrySchema = z.object({
    id: z.number().int(),
    occurredAt: dateTimeSchema,
    /** Null for the command line and for background jobs. */
    actorEmail: z.string().nullable(),
    /** `<area>.<verb>`, such as `rescue.search` or `account.create`. */
    action: z.string(),
    /** What the action applied to: an account's email, an item's id, or a masked phone number. */
    target: z.string().nullable(),
    details: auditDetailsSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

/** `POST /staff/audit/searches`. It is a POST so that `phone` never appears in a URL. */
export const auditSearchRequestSchema = z.object({
    /** A whole action, or an area such as `account`. */
    action: z.string().trim().min(1).max(100).optional(),
    /** Any part of the actor's email. */
    actorEmail: z.string().trim().min(1).max(254).optional(),
    /** Selects the rescue searches for this number, by its keyed hash. */
    phone: mobileNumberSchema.optional(),
    from: dateTimeSchema.optional(),
    to: dateTimeSchema.optional(),
    /** The `nextCursor` of the previous page. */
    cursor: z.number().int().positive().optional(),
    limit: z.number().int().min(1).max(MAX_AUDIT_PAGE_SIZE).default(50),
});
export type AuditSearchRequest = z.input<typeof auditSearchRequestSchema>;

/** Newest first. `nextCursor` is null on the last page. */
export const auditPageSchema = z.object({
    items: z.array(auditEntrySchema),
    nextCursor: z.number().int().nullable(),
});
export type AuditPage = z.infer<typeof auditPageSchema>;
