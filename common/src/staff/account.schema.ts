import { z } from 'zod';

import { dateTimeSchema } from '../fields';

export const STAFF_ROLES = ['editor', 'rescuer', 'redemptionClerk', 'admin'] as const;
export const staffRoleSchema = z.enum(STAFF_ROLES);
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 200;

export const staffEmailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

/** Authenticator apps show the code as "123 456". */
export const totpCodeSchema = z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'must be 6 digits');

/** `POST /staff/login`. Answers 200 with the account, 401, or 429 with Retry-After. */
export const loginRequestSchema = z.object({
    email: staffEmailSchema,
    password: enteredPasswordSchema,
    totpCode: totpCodeSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

/** The response of `POST /staff/login`, `GET /staff/me` and `PATCH /staff/accounts/{id}`. */
export const staffAccountSchema = z.object({
    id: z.uuid(),
    email: z.string(),
    role: staffRoleSchema,
    isDisabled: z.boolean(),
    createdAt: dateTimeSchema,
    lastLoginAt: dateTimeSchema.nullable(),
});
export type StaffAccount = z.infer<typeof staffAccountSchema>;

/** `GET /staff/accounts`, ordered by email. */
export const staffAccountListSchema = z.object({ items: z.array(staffAccountSchema) });
export type StaffAccountList = z.infer<typeof staffAccountListSchema>;

/** `POST /staff/accounts`. Answers 201 with an enrolment, or 409 when the email is in use. */
export const createAccountRequestSchema = z.object({
    email: staffEmailSchema,
    role: staffRoleSchema,
});
export type CreateAccountRequest = z.infer<typeof createAccountRequestSchema>;

/**
 * The generated credentials of a new account, or of `POST /staff/accounts/{id}/credentials`.
 * The API returns them once.
 */
export const staffEnrolmentSchema = z.object({
    account: staffAccountSchema,
    password: z.string(),
    /** Base32, for manual entry in an authenticator app. */
    totpSecret: z.string(),
    /** The `otpauth://` URI, for a QR code. */
    totpUri: z.string(),
});
export type StaffEnrolment = z.infer<typeof staffEnrolmentSchema>;

/** `PATCH /staff/accounts/{id}`. Answers 409 for the administrator's own account. */
export const updateAccountRequestSchema = z
    .object({ role: staffRoleSchema.optional(), isDisabled: z.boolean().optional() })
    .refine((changes) => Object.keys(changes).length > 0, 'must have role or isDisabled');
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;

/**
 * `PUT /staff/me/password`. Answers 204 and ends the account's other sessions, or 400 with an
 * error at `currentPassword`.
 */
export const changePasswordRequestSchema = z.object({
    currentPassword: enteredPasswordSchema,
    newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
