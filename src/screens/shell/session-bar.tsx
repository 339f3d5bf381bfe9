import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, IconButton, Text, Touchable, VStack } from '@/components';
import { useUser } from '@/hooks/use-account';
import { useLiveState, useRecorder, useRecorderState } from '@/hooks/use-recorder';
import {
    formatCountdown,
    formatElapsed,
    formatMeasurement,
    joinFacts,
    measureHeartRate,
} from '@/locale';
import { describeDropouts } from '@/screens/shared/dropout-banners';

const styles = StyleSheet.create((theme) => ({
    frame: { padding: theme.space(2), backgroundColor: theme.colors.background },
    bar: (hasFault: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: theme.space(2.5),
        borderRadius: theme.radius.card,
        backgroundColor: hasFault ? theme.colors.alert : theme.colors.accent,
    }),
    content: {
        flex: 1,
        minHeight: theme.size.riderTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingVertical: theme.space(2),
        paddingLeft: theme.space(6),
        paddingRight: theme.space(2.5),
    },
}));

interface BarProps {
    title: string;
    detail?: string;
    hasFault?: boolean;
    right?: ReactNode;
    onPress: () => void;
    onDismiss?: () => void;
}

function openSession(): void {
    router.navigate('/record/live');
}

function Bar({
    title,
    detail,
    hasFault = false,
    right,
    onPress,
    onDismiss,
}: BarProps): ReactElement {
    const { t } = useTranslation('recording');
    return (
        <View style={styles.frame}>
            <View style={styles.bar(hasFault)}>
                <Touchable haptic="impact" style={styles.content} onPress={onPress}>
                    <VStack isFlexible>
                        <Text variant="bodyStrong" color="onAccent">
                            {title}
                        </Text>
                        {detail ? (
                            <Text variant="detail" color="onAccent" isTabular>
                                {detail}
                            </Text>
                        ) : null}
                    </VStack>
                    {right}
                </Touchable>
                {onDismiss && (
                    <IconButton
                        variant="onAccent"
                        icon={X}
                        label={t('bar.dismiss')}
                        onPress={onDismiss}
                    />
                )}
            </View>
        </View>
    );
}

function RunningBar({ horseName }: { horseName: string }): ReactElement {
    const { t } = useTranslation('recording');
    const lostSensors = useRecorderState((state) => state.lostSensors);
    const isStorageFull = useRecorderState((state) => state.journalFault === 'storageFull');
    const isPromptDue = useRecorderState((state) => state.isStationaryPromptDue);
    const bpm = useLiveState((state) => state.heartRateBpm);
    const elapsedS = useLiveState((state) => state.elapsedS);
    const remainingS = useLiveState((state) => state.recoveryRemainingS);

    const fault = [
        isStorageFull && t('journal.storageFull'),
        ...describeDropouts(lostSensors, elapsedS),
        isPromptDue && t('stationary.title'),
    ].find(Boolean);
    const status = joinFacts(
        t(remainingS === null ? 'live.recording' : 'recovery.title'),
        bpm !== null && formatMeasurement(measureHeartRate(bpm)),
    );
    return (
        <Bar
            title={horseName}
            detail={fault || status}
            hasFault={Boolean(fault)}
            onPress={openSession}
            right={
                <>
                    <Text variant="figure" color="onAccent">
                        {remainingS === null
                            ? formatElapsed(elapsedS * 1000)
                            : formatCountdown(remainingS * 1000)}
                    </Text>
                    <Icon icon={ChevronUp} color="onAccent" />
                </>
            }
        />
    );
}

/** The minimised session above the tabs, or the outcome of one that ended out of sight. */
export function SessionBar(): ReactElement | null {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const { phase, setup, isRestored, journalFault, unsavedSessionCount } = useRecorderState(
        (state) => state,
    );
    const userId = useUser()?.id;
    const isOwnSession = setup !== null && setup.userId === userId;
    const isResumed = isOwnSession && isRestored && phase === 'live';

    useEffect(() => {
        if (isResumed) {
            openSession();
        }
    }, [isResumed]);

    if (isOwnSession && (phase === 'live' || phase === 'recovering')) {
        return <RunningBar horseName={setup.horseName} />;
    }
    if (unsavedSessionCount > 0) {
        const title = t('journal.unsavedTitle');
        return <Bar hasFault title={title} detail={t('bar.retry')} onPress={recorder.retrySave} />;
    }
    if (isOwnSession && phase === 'complete') {
        const detail = t(isRestored ? 'bar.savedAfterRelaunch' : 'bar.saved');
        return (
            <Bar
                title={setup.horseName}
                detail={journalFault === 'damaged' ? t('journal.damaged') : detail}
                onPress={openSession}
                onDismiss={recorder.reset}
            />
        );
    }
    const dismissProps = { hasFault: true, onPress: recorder.reset, onDismiss: recorder.reset };
    if (isOwnSession && phase === 'aborted') {
        return <Bar title={setup.horseName} detail={t('live.discarded')} {...dismissProps} />;
    }
    return journalFault === 'unreadable' ? (
        <Bar title={t('journal.unreadable')} {...dismissProps} />
    ) : null;
}
