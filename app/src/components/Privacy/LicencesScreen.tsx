import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, CardList, ListRow, RowGroup, Screen, Sheet } from '../ui';
import licences from './licences.json';

type Package = (typeof licences.packages)[number];

export function LicencesScreen(): ReactElement {
    const { t } = useTranslation('privacy');
    const [selectedPackage, setSelectedPackage] = useState<Package | null>(null);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openLicence(item: Package): void {
        setSelectedPackage(item);
        setIsSheetOpen(true);
    }

    return (
        <Screen title={t('licences.title')} isScrollable={false}>
            <CardList
                data={licences.packages}
                keyExtractor={({ name }) => name}
                header={
                    <>
                        <RowGroup>
                            <ListRow
                                icon="format-font"
                                title="DM Sans"
                                subtitle="The DM Sans Project Authors · SIL Open Font License 1.1"
                            />
                            <ListRow
                                icon="shape"
                                title="Material Design Icons"
                                subtitle="Pictogrammers · Apache License 2.0"
                            />
                        </RowGroup>
                        <AppText variant="secondary">{t('licences.introduction')}</AppText>
                    </>
                }
                renderItem={({ item }) => (
                    <RowGroup>
                        <ListRow
                            title={item.name}
                            subtitle={item.licence}
                            onPress={() => openLicence(item)}
                        />
                    </RowGroup>
                )}
            />
            {selectedPackage && (
                <Sheet
                    isOpen={isSheetOpen}
                    title={selectedPackage.name}
                    onClose={() => setIsSheetOpen(false)}
                >
                    <AppText variant="secondary" selectable>
                        {licences.texts[selectedPackage.textIndex]}
                    </AppText>
                </Sheet>
            )}
        </Screen>
    );
}
