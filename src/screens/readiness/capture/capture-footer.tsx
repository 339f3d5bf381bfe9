import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { Button, goBack, Notice, Text } from '@/components';
import { useRecentHistories } from '@/hooks/use-history';
import { useHorses } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { findNextHorse } from './next-horse';
import type { HrvCaptureControls } from './use-hrv-capture';

interface CaptureFooterProps {
    horseId: string;
    capture: HrvCaptureControls;
}

function ResultActions({ horseId, capture }: CaptureFooterProps): ReactElement {
    const { t } = useTranslation(['readiness', 'common']);
    const horses = useHorses();
    const nextHorse = findNextHorse(horses, useRecentHistories(), horseId, useToday());
    const isAccepted = capture.state?.result?.isAccepted === true;
    const nextButton = nextHorse && (
        <Button
            variant={isAccepted ? 'primary' : 'secondary'}
            label={t(isAccepted ? 'capture.next' : 'capture.skip', { name: nextHorse.name })}
            onPress={() => router.setParams({ horseId: nextHorse.id })}
        />
    );

    if (!isAccepted) {
        return (
            <>
                <Button label={t('capture.tryAgain')} onPress={capture.cancel} />
                {nextButton}
            </>
        );
    }
    return (
        nextButton ?? (
            <>
                {horses.length > 1 && (
                    <Text variant="detail" color="textMuted" align="center">
                        {t('capture.allDone')}
                    </Text>
                )}
                <Button label={t('common:actions.done')} onPress={goBack} />
            </>
        )
    );
}

export function CaptureFooter({ horseId, capture }: CaptureFooterProps): ReactElement {
    const { t } = useTranslation(['readiness', 'common']);
    const { state, saveError } = capture;
    if (state?.phase === 'capturing') {
        return <Button variant="secondary" label={t('capture.cancel')} onPress={capture.cancel} />;
    }
    if (state?.phase !== 'finished') {
        return (
            <Button
                variant="accent"
                size="large"
                icon={Play}
                label={t('capture.start')}
                isDisabled={!state?.heartRateBpm}
                onPress={capture.start}
            />
        );
    }
    if (saveError === null) return <ResultActions horseId={horseId} capture={capture} />;
    return (
        <>
            <Notice
                tone="danger"
                message={t('capture.notSaved', { reason: getErrorMessage(saveError) })}
            />
            <Button label={t('common:actions.retry')} onPress={capture.retrySave} />
        </>
    );
}
