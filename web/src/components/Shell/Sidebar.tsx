import { useComputedColorScheme, useMantineColorScheme } from '@mantine/core';
import { mdiKeyOutline, mdiLogout, mdiWeatherNight, mdiWhiteBalanceSunny } from '@mdi/js';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';

import { ROLES } from '../../domain/roles';
import { useAccount } from '../../providers/AccountContext';
import { Icon } from '../ui';
import classes from './style.module.css';

export interface SidebarLink {
    path: string;
    label: string;
    icon: string;
}

const ACCOUNT_LINKS: SidebarLink[] = [
    { path: '/password', label: 'Change password', icon: mdiKeyOutline },
    { path: '/sign-out', label: 'Sign out', icon: mdiLogout },
];

function ThemeButton(): ReactElement {
    const { toggleColorScheme } = useMantineColorScheme();
    const isDark = useComputedColorScheme() === 'dark';
    return (
        <button type="button" className={classes.link} onClick={toggleColorScheme}>
            <Icon path={isDark ? mdiWhiteBalanceSunny : mdiWeatherNight} size={22} />
            {isDark ? 'Light theme' : 'Dark theme'}
        </button>
    );
}

interface SidebarProps {
    links: SidebarLink[];
    onNavigate?: () => void;
}

export function Sidebar({ links, onNavigate }: SidebarProps): ReactElement {
    const account = useAccount();

    function renderLink({ path, label, icon }: SidebarLink): ReactElement {
        return (
            <NavLink key={path} to={path} className={classes.link} onClick={onNavigate}>
                <Icon path={icon} size={22} />
                {label}
            </NavLink>
        );
    }

    return (
        <div className={classes.sidebar}>
            <nav aria-label="Main" className={classes.links}>
                {links.map(renderLink)}
            </nav>
            <nav aria-label="Account" className={classes.accountLinks}>
                <div className={classes.account}>
                    <div className={classes.role}>{ROLES[account.role].name}</div>
                    {account.email}
                </div>
                <ThemeButton />
                {ACCOUNT_LINKS.map(renderLink)}
            </nav>
        </div>
    );
}
