import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SliderRow, SwitchRow } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';

const THRESHOLD_RANGE_MS = { min: 4, max: 16, step: 0.5 };

export function CalloutSettings(): ReactElement {
    const { t } = useTranslation('settings');
    const format = useFormat();
    const areCalloutsEnabled = usePreference('areCalloutsEnabled');
    const calloutMinSpeedMs = usePreference('calloutMinSpeedMs');
    const setPreferences = useSetPreferences();

    return (
        <RowGroup label={t('callouts.label')}>
            <SwitchRow
                icon={Volume2}
                title={t('callouts.title')}
                subtitle={t('callouts.subtitle')}
                value={areCalloutsEnabled}
                onChange={(value) => setPreferences({ areCalloutsEnabled: value })}
            />
            {areCalloutsEnabled && (
                <SliderRow
                    {...THRESHOLD_RANGE_MS}
                    label={t('callouts.threshold')}
                    hint={t('callouts.thresholdHint', {
                        pace: format.formatPace(calloutMinSpeedMs),
                    })}
                    value={calloutMinSpeedMs}
                    formatValue={format.formatSpeed}
                    onChange={(value) => setPreferences({ calloutMinSpeedMs: value })}
                />
            )}
        </RowGroup>
    );
}
