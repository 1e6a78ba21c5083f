import {
    createContext,
    useContext,
    useMemo,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import type { Gateways, ViewGateways } from '../gateways/gateways';
import type { Services } from '../services/createServices';
import { createAppStore } from '../store/createAppStore';

export interface AppDependencies {
    services: Services;
    viewGateways: ViewGateways;
}

const DependenciesContext = createContext<AppDependencies | null>(null);

export function ServicesProvider({
    services,
    viewGateways,
    children,
}: PropsWithChildren<AppDependencies>): ReactElement {
    const dependencies = useMemo(() => ({ services, viewGateways }), [services, viewGateways]);
    const store = useMemo(() => createAppStore(services), [services]);
    return (
        <DependenciesContext value={dependencies}>
            <StoreProvider store={store}>
                <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
            </StoreProvider>
        </DependenciesContext>
    );
}

function useDependencies(): AppDependencies {
    const dependencies = useContext(DependenciesContext);
    if (!dependencies) {
        throw new Error('useServices must be called inside ServicesProvider');
    }
    return dependencies;
}

export function useServices(): Services {
    return useDependencies().services;
}

export function useGateways(): Gateways {
    return useDependencies().services.gateways;
}

export function useViewGateways(): ViewGateways {
    return useDependencies().viewGateways;
}
