import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row, RowGroup } from '@/components';

const MAX_ENTRY_COUNT = 8;

interface Entry {
    title: string;
    subtitle?: string;
    onPress?: () => void;
}

/** Shows the latest of `entries` first. */
function LogGroup({ label, entries }: { label: string; entries: Entry[] }): ReactElement {
    return (
        <RowGroup label={label}>
            {entries
                .slice(-MAX_ENTRY_COUNT)
                .reverse()
                .map((entry, index) => (
                    <Row key={index} {...entry} />
                ))}
            {entries.length === 0 && <Row title="None yet" />}
        </RowGroup>
    );
}

export function OutputTab(): ReactElement {
    const { outputLog, push } = firstlotDev.services;
    const log = useStore(outputLog);

    return (
        <>
            <LogGroup label="Speech" entries={log.spokenTexts.map((title) => ({ title }))} />
            <LogGroup
                label="Vibrations"
                entries={log.vibrations.map((pulseCount) => ({ title: `${pulseCount} × pulse` }))}
            />
            <LogGroup
                label="Notifications (press to open)"
                entries={log.notifications.map(({ id, title, body }) => ({
                    title,
                    subtitle: body,
                    onPress: () => push.tapNotification(id),
                }))}
            />
            <LogGroup
                label="Scheduled notifications (press to deliver)"
                entries={log.scheduledNotifications.map(({ message }) => ({
                    title: message.title,
                    subtitle: message.body,
                    onPress: () => push.fireScheduled(message.id),
                }))}
            />
            <LogGroup
                label="Shared files and opened links"
                entries={[...log.sharedFiles.map((file) => file.fileName), ...log.openedUrls].map(
                    (title) => ({ title }),
                )}
            />
        </>
    );
}
