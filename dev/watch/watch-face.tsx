import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Clock } from '@/services/clock/types';
import type { WatchCommand } from '@/watch/messages';

import type { FakeWatchLink } from './fake-watch-link';
import { WatchButton, WatchNotice, watchStyles } from './watch-components';
import { LivePage, ReadyPage, RecoveryPage } from './watch-pages';

interface WatchFaceProps {
    link: FakeWatchLink;
    clock: Clock;
}

function WatchScreen({ link, clock }: WatchFaceProps): ReactElement {
    const { snapshot, isReachable } = useStore(link.store);
    const [refusal, setRefusal] = useState<string>();

    async function sendCommand(action: WatchCommand['action']): Promise<void> {
        const reply = await link.sendCommand({
            action,
            commandId: nanoid(),
            issuedAtMs: clock.getWallTimeMs(),
            horseId: snapshot?.horseId,
            sessionId: snapshot?.sessionId,
        });
        setRefusal(reply.refusal);
    }

    if (!isReachable || snapshot === null) {
        return (
            <WatchNotice
                title="Phone unreachable"
                detail="Keep your phone close, with Firstlot open. A running session keeps recording."
            />
        );
    }
    if (refusal !== undefined) {
        return (
            <>
                <WatchNotice detail={refusal} />
                <WatchButton
                    label="OK"
                    color="surfaceRaised"
                    onPress={() => setRefusal(undefined)}
                />
            </>
        );
    }
    switch (snapshot.phase) {
        case 'idle':
            return (
                <WatchNotice
                    title="Choose a horse"
                    detail="Tap Record on your phone and pick the horse. Then start from here."
                />
            );
        case 'ready':
            return <ReadyPage snapshot={snapshot} onStart={() => void sendCommand('start')} />;
        case 'live':
            return <LivePage snapshot={snapshot} onStop={() => void sendCommand('stop')} />;
        case 'recovering':
            return <RecoveryPage snapshot={snapshot} />;
    }
}

/** Stands in for targets/watch: the same messages and pages, with Stop on the figures' page. */
export function WatchFace({ link, clock }: WatchFaceProps): ReactElement {
    const isReachable = useStore(link.store, (state) => state.isReachable);

    return (
        <View style={watchStyles.container}>
            <View role="region" aria-label="Watch" style={watchStyles.screen}>
                <WatchScreen link={link} clock={clock} />
            </View>
            <WatchButton
                label={isReachable ? 'Move out of range' : 'Move into range'}
                color="surfaceRaised"
                onPress={() => link.setReachable(!isReachable)}
            />
        </View>
    );
}
