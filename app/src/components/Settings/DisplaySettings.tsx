import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../../storage/settings.storage';
import { useAppSelector } from '../../store/useAppSelector';
import {
    ListRow,
    OptionSheet,
    RowGroup,
    SectionHeader,
    useUpdateSettings,
    type IconName,
    type Option,
} from '../ui';

interface SettingRowProps<Field extends keyof Settings> {
    field: Field;
    icon: IconName;
    title: string;
    options: Option<Settings[Field]>[];
}

function SettingRow<Field extends keyof Settings>({
    field,
    icon,
    title,
    options,
}: SettingRowProps<Field>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const updateSettings = useUpdateSettings();
    const value = useAppSelector((state): Settings[Field] => state.settings[field]);
    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                subtitle={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={title}
                options={options}
                value={value}
                onChange={(chosenValue) => updateSettings({ [field]: chosenValue })}
            />
        </>
    );
}

export function DisplaySettings(): ReactElement {
    const { t } = useTranslation('settings');
    return (
        <>
            <SectionHeader title={t('display')} />
            <RowGroup>
                <SettingRow
                    field="languagePreference"
                    icon="translate"
                    title={t('language')}
                    options={[
                        { value: 'system', label: t('followPhone') },
                        { value: 'en', label: 'English' },
                        { value: 'zh-Hant', label: '繁體中文' },
                        { value: 'zh-Hans', label: '简体中文' },
                    ]}
                />
                <SettingRow
                    field="themePreference"
                    icon="theme-light-dark"
                    title={t('theme')}
                    options={[
                        { value: 'system', label: t('followPhone') },
                        { value: 'light', label: t('theme.light') },
                        { value: 'dark', label: t('theme.dark') },
                    ]}
                />
                <SettingRow
                    field="textScale"
                    icon="format-size"
                    title={t('textSize')}
                    options={[
                        { value: 1, label: t('followPhone') },
                        { value: 1.5, label: t('textSize.large') },
                        { value: 2, label: t('textSize.largest') },
                    ]}
                />
            </RowGroup>
        </>
    );
}
