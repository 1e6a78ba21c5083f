import {
    mdiAccountMultipleOutline,
    mdiBellOutline,
    mdiFormatListBulleted,
    mdiGiftOutline,
    mdiHistory,
    mdiLifebuoy,
    mdiLogin,
} from '@mdi/js';

import { formatIdentifier } from '../../domain/formatText';

/** By the part of an action before its dot. */
const AREAS: Record<string, { name: string; icon: string }> = {
    rescue: { name: 'Rescue, with refreshes', icon: mdiLifebuoy },
    staff: { name: 'Sign-ins', icon: mdiLogin },
    account: { name: 'Accounts', icon: mdiAccountMultipleOutline },
    alert: { name: 'Alerts', icon: mdiBellOutline },
    content: { name: 'Content', icon: mdiFormatListBulleted },
    redemption: { name: 'Gifts', icon: mdiGiftOutline },
};

const ACTION_NAMES: Record<string, string> = {
    'rescue.search': 'Searched for a hiker',
    'rescue.refresh': 'Refreshed a search',
    'staff.login': 'Signed in',
    'staff.loginFailed': 'Failed sign-in',
    'staff.logout': 'Signed out',
    'staff.changePassword': 'Changed own password',
    'account.create': 'Created an account',
    'account.update': 'Changed an account',
    'account.resetCredentials': 'Reset sign-in details',
    'alert.publish': 'Published an alert',
    'alert.update': 'Changed an alert',
    'alert.withdraw': 'Withdrew an alert',
    'alert.replaceEdit': 'Feed replaced an edited alert',
    'content.uploadPhoto': 'Uploaded a photograph',
    'content.create': 'Added an item',
    'content.update': 'Changed an item',
    'content.remove': 'Removed an item',
    'content.import': 'Imported files',
    'content.reportMinutes': 'Reported border waits',
    'content.updateAttribution': 'Changed a credit',
    'redemption.redeem': 'Redeemed a gift code',
    'redemption.refuseUsed': 'Entered a used gift code',
    'redemption.refuseUnknown': 'Entered an unknown gift code',
};

export const ACTION_FILTERS = [
    { value: '', label: 'Everything' },
    { value: 'rescue.search', label: 'Rescue searches' },
    ...Object.entries(AREAS).map(([value, { name }]) => ({ value, label: name })),
];

export function getActionName(action: string): string {
    return ACTION_NAMES[action] ?? formatIdentifier(action);
}

export function getActionIcon(action: string): string {
    const [area = ''] = action.split('.');
    return AREAS[area]?.icon ?? mdiHistory;
}
