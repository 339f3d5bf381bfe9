import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Notice, SelectSheet } from '@/components';
import { useStableActions } from '@/hooks/use-stable-actions';
import { formatDuration, getIntensityOptions } from '@/locale';
import { trySave } from '@/screens/shared/try-save';

/** Offers to count the time without heart rate at a chosen intensity. */
export function LoadGapNotice({
    session,
    canEdit,
}: {
    session: Session;
    canEdit: boolean;
}): ReactElement | null {
    const { t } = useTranslation(['summary', 'common']);
    const actions = useStableActions();
    const [isOpen, setIsOpen] = useState(false);
    const { metrics, gapIntensity } = session;
    if (session.entryMethod === 'manual' || (!metrics.isLoadIncomplete && gapIntensity === null))
        return null;
    const duration = formatDuration(metrics.heartRateGapMs);
    const createAction = (label: string): { label: string; onPress: () => void } | undefined =>
        canEdit ? { label, onPress: () => setIsOpen(true) } : undefined;
    return (
        <>
            {gapIntensity === null ? (
                <Notice
                    tone="warning"
                    title={t('load.incompleteTitle')}
                    message={t('load.incomplete', { duration })}
                    action={createAction(t('load.fill'))}
                />
            ) : (
                <Notice
                    message={t('load.filled', {
                        duration,
                        intensity: t(`common:intensity.zone${gapIntensity}`).toLowerCase(),
                    })}
                    action={createAction(t('load.change'))}
                />
            )}
            <SelectSheet<Session['gapIntensity']>
                title={t('load.question')}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={[...getIntensityOptions(), { value: null, label: t('load.leaveOut') }]}
                value={gapIntensity}
                onChange={(intensity) =>
                    trySave(() => actions.updateSession(session.id, { gapIntensity: intensity }))
                }
            />
        </>
    );
}
