import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, SegmentedControl } from '@/components';
import { usePreference, useSetPreferences, useUnitSystem } from '@/hooks/use-preferences';

const THEMES = ['system', 'light', 'dark'] as const;
const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function DisplaySettings(): ReactElement {
    const { t } = useTranslation('settings');
    const theme = usePreference('theme');
    const unitSystem = useUnitSystem();
    const setPreferences = useSetPreferences();

    return (
        <>
            <FieldFrame label={t('theme.label')}>
                <SegmentedControl
                    label={t('theme.label')}
                    options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
                    value={theme}
                    onChange={(value) => setPreferences({ theme: value })}
                />
            </FieldFrame>
            <FieldFrame label={t('units.label')}>
                <SegmentedControl
                    label={t('units.label')}
                    options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
                    value={unitSystem}
                    onChange={(value) => setPreferences({ unitSystem: value })}
                />
            </FieldFrame>
        </>
    );
}
