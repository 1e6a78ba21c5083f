import type { Language } from '@waypost/common';
import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';

import { ObservableValue, type Listener, type Unsubscribe } from '../domain/observableValue';
import type { Gateways } from '../gateways/gateways';
import { matchLanguage } from '../i18n/matchLanguage';
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, type Settings } from '../storage/settings.storage';
import { StoredValue } from '../storage/storedValue';

export interface SettingsState extends Settings {
    /** `languagePreference`, with "system" resolved. */
    language: Language;
}

type SettingsDependencies = Pick<Gateways, 'keyValueStorage' | 'lifecycle' | 'system'> & {
    i18n: I18n;
};

export class SettingsService {
    readonly state: ObservableValue<SettingsState>;
    private readonly storedSettings: StoredValue<Settings>;
    private readonly mutex = new Mutex();
    private settings = DEFAULT_SETTINGS;

    constructor(private readonly dependencies: SettingsDependencies) {
        this.storedSettings = new StoredValue(dependencies.keyValueStorage, SETTINGS_FORMAT);
        this.state = new ObservableValue({ ...this.settings, language: this.resolveLanguage() });
    }

    async initialize(): Promise<void> {
        // Android changes its language without restarting the app.
        this.dependencies.lifecycle.onForegroundChange(() => this.applySettings(this.settings));
        this.applySettings((await this.storedSettings.read()) ?? DEFAULT_SETTINGS);
    }

    /** Rejects, and changes nothing, when the settings cannot be stored. */
    updateSettings(changedFields: Partial<Settings>): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const settings = {
                ...((await this.storedSettings.read()) ?? DEFAULT_SETTINGS),
                ...changedFields,
            };
            await this.storedSettings.write(settings);
            this.applySettings(settings);
        });
    }

    onLanguageChange(listener: Listener<Language>): Unsubscribe {
        let previousLanguage = this.state.get().language;
        return this.state.subscribe(({ language }) => {
            if (language !== previousLanguage) {
                previousLanguage = language;
                listener(language);
            }
        });
    }

    private applySettings(settings: Settings): void {
        const { i18n, system } = this.dependencies;
        this.settings = settings;
        const language = this.resolveLanguage();
        if (language !== i18n.language) {
            void i18n.changeLanguage(language);
        }
        system.setColorScheme(
            settings.themePreference === 'system' ? null : settings.themePreference,
        );
        this.state.set({ ...settings, language });
    }

    private resolveLanguage(): Language {
        const { languagePreference } = this.settings;
        return languagePreference === 'system'
            ? matchLanguage(this.dependencies.system.getLanguageTags())
            : languagePreference;
    }
}
