import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Sensor } from '@/api/types';
import {
    Avatar,
    EmptyState,
    PageHeading,
    RowGroup,
    Screen,
    SelectRow,
    useUnsavedChangesGuard,
} from '@/components';
import { useIsRecording } from '@/hooks/use-account';
import { useRecentHistory } from '@/hooks/use-history';
import { useSensorKit } from '@/hooks/use-sensor-kit';
import { useSensorStatus } from '@/hooks/use-sensor-status';
import { useToday } from '@/hooks/use-today';
import { formatNumber } from '@/locale';
import { BluetoothNotice } from '@/screens/shared/bluetooth-notice';
import { HorseRoute } from '@/screens/shared/horse-route';

import { CaptureFooter } from './capture-footer';
import { CaptureProgress } from './capture-progress';
import { AcceptedReading, RejectedReading } from './capture-result';
import { getRestingBpm, useHrvCapture } from './use-hrv-capture';

function HorseHeading({ horse, subtitle }: { horse: Horse; subtitle?: string }): ReactElement {
    return (
        <PageHeading
            title={horse.name}
            subtitle={subtitle}
            right={<Avatar name={horse.name} colour={horse.colour} />}
        />
    );
}

/** Renders nothing when the stable has only one kit. */
function KitChoice(): ReactElement | null {
    const { t } = useTranslation('readiness');
    const { kits, kit, selectKit } = useSensorKit();
    if (kits.length < 2) return null;
    return (
        <RowGroup hint={kit ? undefined : t('capture.chooseKit')}>
            <SelectRow
                label={t('capture.kit')}
                options={kits.map(({ id, name }) => ({ value: id, label: name }))}
                value={kit?.id}
                onChange={selectKit}
            />
        </RowGroup>
    );
}

function Capture({ horse, girth }: { horse: Horse; girth: Sensor }): ReactElement {
    const { t } = useTranslation('readiness');
    const today = useToday();
    const reading = useRecentHistory(horse.id).hrvReadings.find(({ date }) => date === today);
    const { isConnected } = useSensorStatus(girth);
    const capture = useHrvCapture(horse.id, girth);
    const { state, saveError } = capture;
    const result = state?.result ?? null;
    const isCapturing = state?.phase === 'capturing';
    useUnsavedChangesGuard(isCapturing || (result !== null && saveError !== null));

    const instructions = reading
        ? `${t('capture.instructions')} ${t('capture.replaces', { value: formatNumber(reading.rmssdMs) })}`
        : t('capture.instructions');
    return (
        <Screen
            title={t('capture.title')}
            footer={<CaptureFooter horseId={horse.id} capture={capture} />}
        >
            {state && result?.isAccepted && (
                <AcceptedReading
                    horse={horse}
                    rmssdMs={result.rmssdMs}
                    restingBpm={getRestingBpm(state.intervalsMs)}
                    isSaved={saveError === null}
                />
            )}
            {result?.isAccepted === false && (
                <>
                    <HorseHeading horse={horse} />
                    <RejectedReading reason={result.rejectionReason} />
                </>
            )}
            {result === null && (
                <>
                    <HorseHeading horse={horse} subtitle={isCapturing ? undefined : instructions} />
                    <BluetoothNotice />
                    <CaptureProgress state={state} isConnected={isConnected} />
                    {!isCapturing && <KitChoice />}
                </>
            )}
        </Screen>
    );
}

function HorseCapture({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('readiness');
    const { kits, kit, girth } = useSensorKit();
    const isRecording = useIsRecording();
    if (isRecording) {
        return (
            <Screen title={t('capture.title')}>
                <EmptyState title={t('capture.busyTitle')} message={t('capture.busyMessage')} />
            </Screen>
        );
    }
    if (girth) return <Capture key={girth.id} horse={horse} girth={girth} />;

    const isKitUnchosen = kit === null && kits.length > 0;
    return (
        <Screen title={t('capture.title')} gap={4}>
            <HorseHeading horse={horse} />
            <KitChoice />
            {!isKitUnchosen && (
                <EmptyState
                    icon={HeartPulse}
                    title={t('capture.noGirthTitle')}
                    message={t('capture.noGirthMessage')}
                    action={{
                        label: t('capture.pair'),
                        onPress: () => router.push('/settings/sensors'),
                    }}
                />
            )}
        </Screen>
    );
}

export function HrvScreen(): ReactElement {
    return <HorseRoute component={HorseCapture} />;
}
