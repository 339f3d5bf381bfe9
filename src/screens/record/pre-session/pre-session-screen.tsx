import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
    Button,
    EmptyState,
    LoadingState,
    Notice,
    RowGroup,
    Screen,
    SwitchRow,
    Text,
} from '@/components';
import { useIsRecording } from '@/hooks/use-account';
import { usePermissions } from '@/hooks/use-permissions';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import { useRecorder, useRecorderState } from '@/hooks/use-recorder';
import { useIsStableLoaded } from '@/hooks/use-records';
import { useSensorKit } from '@/hooks/use-sensor-kit';
import { getStartRefusal } from '@/recording/start-refusal';
import { useRuntime } from '@/runtime/runtime-provider';
import { BluetoothNotice } from '@/screens/shared/bluetooth-notice';
import { LocationNotice } from '@/screens/shared/location-notice';

import { ChoiceRows } from './choice-rows';
import { useIsGpsWeak } from './sensor-checks';
import { SensorsSection } from './sensors-section';
import { usePreparedSession } from './use-prepared-session';
import { useSessionChoices, type SessionChoices } from './use-session-choices';

function StartButton(): ReactElement {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const refusal = getStartRefusal(
        useRecorderState((state) => state),
        useStore(useRuntime().sensorManager.store),
    );
    const isGpsWeak = useIsGpsWeak();
    return (
        <>
            {isGpsWeak && <Notice tone="warning" message={t('gps.weakMessage')} />}
            {refusal && (
                <Text variant="detail" color="textMuted" align="center" aria-live="polite">
                    {t(`refusal.${refusal}`)}
                </Text>
            )}
            <Button
                variant="accent"
                size="large"
                icon={Play}
                label={t('preSession.start')}
                isDisabled={refusal !== null}
                onPress={recorder.start}
            />
        </>
    );
}

function SessionForm({ choices }: { choices: SessionChoices }): ReactElement {
    const { t } = useTranslation('recording');
    const kitChoice = useSensorKit();
    const locationStatus = useRecorderState((state) => state.locationStatus);
    const areCalloutsEnabled = usePreference('areCalloutsEnabled');
    const setPreferences = useSetPreferences();
    usePreparedSession(choices, kitChoice.sensors);

    return (
        <Screen title={t('preSession.title')} footer={<StartButton />}>
            <BluetoothNotice />
            <LocationNotice status={locationStatus} />
            <ChoiceRows choices={choices} />
            <SensorsSection kitChoice={kitChoice} />
            <RowGroup>
                <SwitchRow
                    icon={Volume2}
                    title={t('preSession.callouts')}
                    subtitle={t('preSession.calloutsHint')}
                    value={areCalloutsEnabled}
                    onChange={(isEnabled) => setPreferences({ areCalloutsEnabled: isEnabled })}
                />
            </RowGroup>
        </Screen>
    );
}

function NoHorsesState(): ReactElement {
    const { t } = useTranslation('recording');
    const { canManageStable } = usePermissions();
    const action = {
        label: t('preSession.addHorse'),
        icon: Plus,
        onPress: () => router.push('/horses/new'),
    };
    return (
        <EmptyState
            icon={ChessKnight}
            title={t('preSession.noHorsesTitle')}
            message={t(canManageStable ? 'preSession.noHorsesTrainer' : 'preSession.noHorsesRider')}
            action={canManageStable ? action : undefined}
        />
    );
}

export function PreSessionScreen(): ReactElement {
    const { t } = useTranslation('recording');
    const { horseId } = useLocalSearchParams<{ horseId?: string }>();
    const choices = useSessionChoices(horseId);
    const isStableLoaded = useIsStableLoaded();

    // The session may have been started here, from the watch, or before this screen opened.
    if (useIsRecording()) {
        return <Redirect href="/record/live" />;
    }
    if (choices.horses.length === 0) {
        return (
            <Screen title={t('preSession.title')}>
                {isStableLoaded ? <NoHorsesState /> : <LoadingState />}
            </Screen>
        );
    }
    return <SessionForm choices={choices} />;
}
