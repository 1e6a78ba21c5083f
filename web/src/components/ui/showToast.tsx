import { notifications } from '@mantine/notifications';
import { mdiAlertCircle, mdiCheckCircle } from '@mdi/js';

import { IconTile } from './Icon';
import classes from './style.module.css';

const TOAST_PROPS = {
    classNames: { root: classes.toast, icon: classes.toastIcon, description: classes.toastText },
    closeButtonProps: { 'aria-label': 'Dismiss', size: 'xl' },
};

export function showSuccessToast(message: string): void {
    const icon = <IconTile path={mdiCheckCircle} />;
    notifications.show({ ...TOAST_PROPS, message, icon, role: 'status' });
}

/** For an action without a form. A form shows its error in an `ErrorNotice`. */
export function showErrorToast(error: Error): void {
    const icon = <IconTile path={mdiAlertCircle} tone="danger" />;
    notifications.show({ ...TOAST_PROPS, message: error.message, icon, autoClose: false });
}
