import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Row, RowGroup, Sheet } from '@/components';
import { READINESS_COMPONENTS } from '@/metrics/readiness';

/** The header button that explains the score. */
export function AboutReadiness(): ReactElement {
    const { t } = useTranslation('readiness');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <IconButton icon={Info} label={t('about.title')} onPress={() => setIsOpen(true)} />
            <Sheet title={t('about.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <RowGroup hint={t('about.note')}>
                    {READINESS_COMPONENTS.map((name) => (
                        <Row
                            key={name}
                            title={t(`about.${name}Title`)}
                            subtitle={t(`about.${name}`)}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
}
