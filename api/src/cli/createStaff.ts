import { parseArgs } from 'node:util';

import { createAccountRequestSchema, type StaffEnrolment } from '@waypost/common';

import { parseInput } from '../http/validation.pipe';
import { StaffModule } from '../staff/staff.module';
import { StaffService } from '../staff/staff.service';
import { exitWithError } from './exitWithError';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run staff:create -- <email> [--role <role>]

Creates a staff account and prints its generated password and authenticator key once.
  --role  admin (default), editor, rescuer or redemptionClerk
Reads DATABASE_URL and APP_SECRET, which must be the server's.`;

function printEnrolment({ account, password, totpSecret, totpUri }: StaffEnrolment): void {
    console.log(`Created ${account.email} with role ${account.role}.
Password:           ${password}
Authenticator key:  ${totpSecret}
Authenticator URI:  ${totpUri}
These are not shown again. Add the key to an authenticator app, then sign in at /office/.`);
}

async function createStaff(): Promise<void> {
    const { values, positionals } = parseArgs({
        options: { role: { type: 'string', default: 'admin' }, help: { type: 'boolean' } },
        allowPositionals: true,
    });
    if (values.help) {
        console.log(USAGE);
        return;
    }
    if (positionals.length !== 1) {
        throw new Error(USAGE);
    }
    const request = parseInput(createAccountRequestSchema, {
        email: positionals[0],
        role: values.role,
    });
    await runCommand([StaffModule], async (context) => {
        printEnrolment(await context.get(StaffService).createAccount(null, request));
    });
}

createStaff().catch(exitWithError);
