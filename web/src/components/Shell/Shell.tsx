import { Burger, Drawer } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';

import { Brand } from '../ui';
import { Sidebar, type SidebarLink } from './Sidebar';
import classes from './style.module.css';

/** The frame of every signed-in page. A page's top-level elements are stacked with a gap. */
export function Shell({ links }: { links: SidebarLink[] }): ReactElement {
    const [isMenuOpen, menu] = useDisclosure();
    return (
        <div className={classes.shell}>
            <div className={classes.topBar}>
                <Brand />
                <Burger
                    className={classes.burger}
                    color="white"
                    aria-label="Menu"
                    aria-expanded={isMenuOpen}
                    onClick={menu.open}
                />
            </div>
            <Drawer
                opened={isMenuOpen}
                onClose={menu.close}
                title={<Brand />}
                position="right"
                size="18rem"
                closeButtonProps={{ 'aria-label': 'Close menu', size: 48 }}
                classNames={{
                    content: classes.drawer,
                    header: classes.drawerHeader,
                    body: classes.drawerBody,
                    close: classes.drawerClose,
                }}
            >
                <Sidebar links={links} onNavigate={menu.close} />
            </Drawer>
            <div className={classes.sideColumn}>
                <div className={classes.sideBrand}>
                    <Brand />
                </div>
                <Sidebar links={links} />
            </div>
            <main className={classes.main}>
                <Outlet />
            </main>
        </div>
    );
}
