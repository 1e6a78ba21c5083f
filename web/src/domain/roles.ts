import type { StaffRole } from '@waypost/common';

export const ROLES: Record<StaffRole, { name: string; description: string }> = {
    editor: { name: 'Editor', description: 'Publishes alerts and keeps the lists current.' },
    rescuer: { name: 'Rescuer', description: 'Looks up a tracked hiker by phone number.' },
    redemptionClerk: { name: 'Gift counter', description: 'Redeems completed stamp cards.' },
    admin: {
        name: 'Administrator',
        description: 'Manages accounts and reads the audit log. Cannot see positions.',
    },
};
