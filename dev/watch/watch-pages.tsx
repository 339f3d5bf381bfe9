import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatCountdown, formatElapsed } from '@/locale';
import type { WatchSnapshot } from '@/watch/messages';

import { WatchButton, WatchMetric, WatchNotice, watchStyles } from './watch-components';

interface PageProps {
    snapshot: WatchSnapshot;
}

function PageHeader({ snapshot, detail }: PageProps & { detail: string }): ReactElement {
    const { horseName, warning } = snapshot;
    return (
        <View style={watchStyles.row}>
            <Text
                numberOfLines={1}
                style={[watchStyles.name, warning !== undefined && watchStyles.warning]}
            >
                {warning ?? horseName}
            </Text>
            <Text style={watchStyles.detail}>{detail}</Text>
        </View>
    );
}

export function ReadyPage({
    snapshot,
    onStart,
}: PageProps & { onStart: () => void }): ReactElement {
    return (
        <>
            <View style={watchStyles.fill}>
                <Text style={watchStyles.title}>{snapshot.horseName}</Text>
                <Text style={[watchStyles.detail, watchStyles.warning]}>{snapshot.warning}</Text>
            </View>
            <WatchButton label="Start" color="accent" onPress={onStart} />
        </>
    );
}

export function LivePage({ snapshot, onStop }: PageProps & { onStop: () => void }): ReactElement {
    const [isConfirming, setIsConfirming] = useState(false);

    if (isConfirming) {
        return (
            <>
                <WatchNotice title="Stop the work?" />
                <WatchButton label="Stop" color="danger" onPress={onStop} />
                <WatchButton
                    label="Keep going"
                    color="surfaceRaised"
                    onPress={() => setIsConfirming(false)}
                />
            </>
        );
    }
    return (
        <>
            <PageHeader snapshot={snapshot} detail={formatElapsed(snapshot.elapsedMs ?? null)} />
            <WatchMetric
                label="Heart rate"
                value={snapshot.heartRate}
                unit="bpm"
                color="heartRate"
            />
            <WatchMetric
                label="Distance"
                value={snapshot.distance}
                unit={snapshot.distanceUnit}
                color="text"
            />
            <WatchMetric
                label="Pace"
                value={snapshot.pace}
                unit={snapshot.paceUnit}
                color="accent"
            />
            <WatchButton label="Stop" color="danger" onPress={() => setIsConfirming(true)} />
        </>
    );
}

export function RecoveryPage({ snapshot }: PageProps): ReactElement {
    const remainingTime = formatCountdown(snapshot.recoveryRemainingMs ?? 0);
    return (
        <>
            <PageHeader snapshot={snapshot} detail="Recovery" />
            <WatchMetric label="Recovery" value={remainingTime} unit="left" color="accent" />
            <WatchMetric
                label="Heart rate"
                value={snapshot.heartRate}
                unit="bpm"
                color="heartRate"
            />
            <Text style={watchStyles.detail}>Keep the girth on.</Text>
        </>
    );
}
