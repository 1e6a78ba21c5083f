import { mdiGiftOutline, mdiLifebuoy, mdiPencilOutline, mdiShieldAccountOutline } from '@mdi/js';
import type { StaffRole } from '@waypost/common';

export const ROLES: Record<StaffRole, { name: string; icon: string; description: string }> = {
    editor: {
        name: 'Editor',
        icon: mdiPencilOutline,
        description: 'Publishes alerts and keeps the lists current.',
    },
    rescuer: {
        name: 'Rescuer',
        icon: mdiLifebuoy,
        description: 'Looks up a tracked hiker by phone number.',
    },
    redemptionClerk: {
        name: 'Gift counter',
        icon: mdiGiftOutline,
        description: 'Redeems completed stamp cards.',
    },
    admin: {
        name: 'Administrator',
        icon: mdiShieldAccountOutline,
        description: 'Manages accounts and reads the audit log. Cannot see positions.',
    },
};
