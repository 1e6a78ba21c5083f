import { STAFF_LOGINS } from './staffLogins';

export function printStaffLogins(): void {
    console.log('Test logins:');
    console.table(STAFF_LOGINS, ['role', 'email', 'password', 'totpCode']);
    console.log(
        'Anyone on your network can use them. Set HOST=127.0.0.1 unless a phone needs the API.',
    );
}
