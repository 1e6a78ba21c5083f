import type { Browser, Locator, Page } from 'playwright-core';

import type { PermissionStatus } from '../../app/src/gateways/permission';
import type { PermissionName } from '../gateways/fakePermissions';
import type { FixFields } from '../gateways/location.fake';
import type { NetworkMode } from '../gateways/network.fake';
import type { Variant } from './variants';

type Role = Parameters<Page['getByRole']>[0];

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const ACTION_TIMEOUT_MS = 30_000;
/** Longer than a sheet's animation. */
const SETTLE_MS = 600;

/** Drives the preview's phone page. Inside `page.evaluate`, the phone is `window.waypost`. */
export class PhoneDriver {
    private constructor(
        readonly page: Page,
        private readonly variant: Variant,
    ) {}

    static async open(browser: Browser, phoneUrl: string, variant: Variant): Promise<PhoneDriver> {
        const { locale, colorScheme, viewport } = variant;
        const page = await browser.newPage({
            locale,
            colorScheme,
            viewport,
            deviceScaleFactor: 2,
            timezoneId: 'Asia/Hong_Kong',
        });
        page.setDefaultTimeout(ACTION_TIMEOUT_MS);
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        // tsx wraps the named functions that a scene passes to `page.evaluate` in this helper.
        await page.addInitScript('window.__name = (value) => value');
        await page.goto(phoneUrl);
        await page.waitForFunction(() => Boolean(window.waypost));
        return new PhoneDriver(page, variant);
    }

    /** Launches the app and, when online, waits for its content. */
    async launch(): Promise<void> {
        await this.page.evaluate(async (textScale) => {
            await window.waypost.launch();
            await window.waypost.services.settings.updateSettings({ textScale });
            if (window.waypost.environment.network.mode === 'online') {
                await window.waypost.services.content.refreshAll();
            }
        }, this.variant.textScale);
        await this.page.waitForFunction(() => window.waypost.navigationRef.isReady());
    }

    async restart(): Promise<void> {
        await this.page.evaluate(() => window.waypost.kill());
        await this.launch();
    }

    async navigate<RouteName extends keyof ReactNavigation.RootParamList>(
        routeName: RouteName,
        params?: ReactNavigation.RootParamList[RouteName],
    ): Promise<void> {
        await this.page.evaluate(
            (payload) => window.waypost.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
            { name: routeName as string, params: params as object | undefined },
        );
    }

    openTab(tabName: 'Travel' | 'Outdoor' | 'Sos' | 'Info' | 'More'): Promise<void> {
        return this.tap(`tab.${tabName}`, 'tab');
    }

    /** Finds the uppermost control whose name has the text of a key such as `alerts:allAlerts`. */
    async findControl(translationKey: string, role: Role = 'button'): Promise<Locator> {
        const name = await this.page.evaluate(
            (key) => window.waypost.services.i18n.t(key, { defaultValue: key }),
            translationKey,
        );
        return this.page.getByRole(role, { name }).last();
    }

    async tap(translationKey: string, role?: Role): Promise<void> {
        await (await this.findControl(translationKey, role)).click();
    }

    async fill(translationKey: string, text: string, role: Role = 'textbox'): Promise<void> {
        await (await this.findControl(translationKey, role)).fill(text);
    }

    /** Scrolls whatever is under the middle of the screen. */
    async scrollBy(distance: number): Promise<void> {
        const { width, height } = this.variant.viewport;
        await this.waitForAnimations();
        await this.page.mouse.move(width / 2, height / 2);
        await this.page.mouse.wheel(0, distance);
    }

    /** Sets the named permissions, or all of them. Call it before the launch. */
    async setPermissions(status: PermissionStatus, names?: PermissionName[]): Promise<void> {
        await this.page.evaluate(
            (change) => {
                const { permissions } = window.waypost.environment;
                if (change.names) {
                    change.names.forEach((name) => permissions.setStatus(name, change.status));
                } else {
                    permissions.setAllStatuses(change.status);
                }
            },
            { status, names },
        );
    }

    setNetwork(mode: NetworkMode): Promise<void> {
        return this.page.evaluate(
            (value) => window.waypost.environment.network.setMode(value),
            mode,
        );
    }

    /** The phone stays there and reports the position once a second. */
    moveTo(position: FixFields): Promise<void> {
        return this.page.evaluate((value) => window.waypost.moveTo(value), position);
    }

    skipTime(durationMs: number): Promise<void> {
        return this.page.evaluate(
            (value) => window.waypost.environment.clock.skip(value),
            durationMs,
        );
    }

    async waitForAnimations(): Promise<void> {
        await this.page.evaluate(() => document.fonts.ready);
        await this.page.waitForTimeout(SETTLE_MS);
    }
}
