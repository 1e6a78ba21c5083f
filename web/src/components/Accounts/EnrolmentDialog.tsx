import { Button, Modal, Stack, Text, Title } from '@mantine/core';
import type { StaffEnrolment } from '@waypost/common';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';

import { CopyIconButton, Notice, useUnsavedChangesGuard } from '../ui';
import classes from './style.module.css';

function Secret({ name, value }: { name: string; value: string }): ReactElement {
    return (
        <div className={classes.secret} role="group" aria-label={name}>
            <code>{value}</code>
            <CopyIconButton name={name} value={value} />
        </div>
    );
}

interface EnrolmentDialogProps {
    enrolment: StaffEnrolment;
    onClose: () => void;
}

/** The API returns these credentials once, so only the button closes the dialog. */
export function EnrolmentDialog({ enrolment, onClose }: EnrolmentDialogProps): ReactElement {
    useUnsavedChangesGuard(true);
    return (
        <Modal
            opened
            onClose={onClose}
            title="Sign-in details"
            size="32rem"
            withCloseButton={false}
            closeOnClickOutside={false}
            closeOnEscape={false}
        >
            <Stack gap="sm">
                <Notice tone="warning">
                    These are shown only once. Give them to {enrolment.account.email}, in person if
                    you can.
                </Notice>
                <Title order={3}>1. Scan with an authenticator app</Title>
                <QRCodeSVG
                    className={classes.qrCode}
                    value={enrolment.totpUri}
                    title="Authenticator QR code"
                    size={208}
                    marginSize={4}
                />
                <Text c="dimmed" size="sm">
                    Or enter this key in the app:
                </Text>
                <Secret name="authenticator key" value={enrolment.totpSecret} />
                <Title order={3}>2. Sign in with this password, then change it</Title>
                <Secret name="password" value={enrolment.password} />
                <Button mt="xs" onClick={onClose}>
                    I have handed them over
                </Button>
            </Stack>
        </Modal>
    );
}
