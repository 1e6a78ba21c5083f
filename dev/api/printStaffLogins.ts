import { STAFF_LOGINS } from './staffLogins';

export function printStaffLogins(): void {
    console.log('Test logins:');
    console.table(STAFF_LOGINS, ['role', 'email', 'password', 'totpCode']);
}
