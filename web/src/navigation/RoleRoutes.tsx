import type { StaffRole } from '@waypost/common';
import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';

import { PasswordPage } from '../components/Password/PasswordPage';
import { NotFoundPage } from '../components/Shell/NotFoundPage';
import { Shell } from '../components/Shell/Shell';
import { SignOutPage } from '../components/SignIn/SignOutPage';
import { SECTIONS_BY_ROLE } from './sections';

/** Another role's pages have no route, so they are not found. The API enforces the roles. */
export function RoleRoutes({ role }: { role: StaffRole }): ReactElement {
    const sections = SECTIONS_BY_ROLE[role];
    return (
        <Routes>
            <Route element={<Shell links={sections} />}>
                <Route index element={<Navigate to={sections[0].path} replace />} />
                {sections.map(({ path, Component }) => (
                    <Route key={path} path={`${path}/*`} element={<Component />} />
                ))}
                <Route path="password" element={<PasswordPage />} />
                <Route path="sign-out" element={<SignOutPage />} />
                <Route path="*" element={<NotFoundPage />} />
            </Route>
        </Routes>
    );
}
