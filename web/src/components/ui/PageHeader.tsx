import { Group, Text, Title } from '@mantine/core';
import { mdiArrowLeft } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from './Icon';
import classes from './style.module.css';

interface PageHeaderProps {
    title: string;
    /** Replaces `title` in the tab and in the browser's history. */
    documentTitle?: string;
    description?: ReactNode;
    /** The link to the parent page. */
    back?: { to: string; label: string };
    actions?: ReactNode;
}

export function PageHeader({
    title,
    documentTitle = title,
    description,
    back,
    actions,
}: PageHeaderProps): ReactElement {
    return (
        <header>
            <title>{`${documentTitle} · Waypost`}</title>
            {back && (
                <Link to={back.to} className={classes.backLink}>
                    <Icon path={mdiArrowLeft} size={18} />
                    {back.label}
                </Link>
            )}
            <div className={classes.pageHeader}>
                <div className={classes.pageHeading}>
                    <Title>{title}</Title>
                    {description && (
                        <Text c="dimmed" mt={4}>
                            {description}
                        </Text>
                    )}
                </div>
                {actions && <Group gap="xs">{actions}</Group>}
            </div>
        </header>
    );
}
