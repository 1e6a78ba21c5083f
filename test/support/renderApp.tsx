import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../app/App';
import { flushPromises } from '../../dev/gateways/clock.fake';
import { createFakeViewGateways } from '../../dev/gateways/createFakeViewGateways';
import type { TestPhone } from './testPhone';

/** The tab navigator ends a transition, its first render included, on a real 32 ms timer. */
function waitForTabTransition() {
    return act(() => new Promise((resolve) => setTimeout(resolve, 50)));
}

/** Launches `phone` and renders the whole app on it. */
export async function renderApp(phone: TestPhone) {
    await phone.launch();
    const viewGateways = createFakeViewGateways(phone.environment);
    const navigationRef = createNavigationContainerRef();
    const { unmount } = render(
        <App services={phone.services} viewGateways={viewGateways} navigationRef={navigationRef} />,
    );
    await act(flushPromises);
    await waitForTabTransition();
    return {
        viewGateways,
        unmount,
        navigate: (routeName: keyof ReactNavigation.RootParamList, params?: object) =>
            act(async () => {
                navigationRef.navigate(routeName as never, params as never);
                await flushPromises();
            }),
        advanceClock: (durationMs: number) =>
            act(() => phone.environment.clock.advance(durationMs)),
    };
}

/** Presses a control and lets its effects finish. Of several matches, the last is uppermost. */
export async function pressControl(name: string | RegExp, role = 'button') {
    const controls = await screen.findAllByRole(role, { name });
    await act(async () => {
        fireEvent.press(controls[controls.length - 1]);
        await flushPromises();
    });
}

export async function openTab(name: string) {
    await pressControl(name, 'tab');
    await waitForTabTransition();
}
