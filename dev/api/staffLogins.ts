import type { INestApplicationContext } from '@nestjs/common';
import { CredentialService } from '@waypost/api/staff/credential.service';
import { StaffAccountEntity } from '@waypost/api/staff/interfaces/staffAccount.entity';
import { loginRequestSchema, staffRoleSchema, type StaffRole } from '@waypost/common';
import { DataSource } from 'typeorm';
import type { z } from 'zod';

import staffLoginsJson from '../staffLogins.json';

const staffLoginSchema = loginRequestSchema.extend({ role: staffRoleSchema });
export type StaffLogin = z.infer<typeof staffLoginSchema>;

export const STAFF_LOGINS = staffLoginSchema.array().parse(staffLoginsJson);

export function getStaffLogin(role: StaffRole): StaffLogin {
    const login = STAFF_LOGINS.find((candidate) => candidate.role === role);
    if (!login) {
        throw new Error(`dev/staffLogins.json has no login with role ${role}`);
    }
    return login;
}

/** Creates the test accounts, or restores them to what dev/staffLogins.json says. */
export async function seedStaffLogins(application: INestApplicationContext): Promise<void> {
    const credentialService = application.get(CredentialService);
    const accounts = await Promise.all(
        STAFF_LOGINS.map(async ({ email, role, password }) => ({
            ...(await credentialService.protectCredentials({
                ...credentialService.generateCredentials(email),
                password,
            })),
            email,
            role,
            isDisabled: false,
            createdAt: new Date(),
        })),
    );
    await application.get(DataSource).manager.upsert(StaffAccountEntity, accounts, ['email']);
}
