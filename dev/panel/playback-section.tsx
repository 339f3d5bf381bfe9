import { useState, type ChangeEvent, type ReactElement, useRef } from 'react';
import { useStore } from 'zustand';

import { Button, HStack, Notice, Text } from '@/components';

import type { DevState } from '../controls/dev-state';
import { Section } from './setting-controls';

function describePlayback({ raceRunner, logPlayback }: DevState): string | null {
    if (logPlayback) return 'The event log is playing.';
    return raceRunner && `Runner ${raceRunner.id} sets off when the next session starts.`;
}

/** A race file is one JSON array, and an event log is JSON Lines of objects. */
function playFile(text: string): void {
    if (text.trimStart().startsWith('[')) firstlotDev.loadRace(text);
    else firstlotDev.playEventLog(text);
}

export function PlaybackSection(): ReactElement {
    const description = useStore(firstlotDev.devState, describePlayback);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const inputRef = useRef<HTMLInputElement>(null);

    async function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
        const file = target.files?.[0];
        if (!file) return;
        try {
            playFile(await file.text());
            setErrorMessage(null);
        } catch (error) {
            setErrorMessage(`${file.name}: ${(error as Error).message.slice(0, 200)}`);
        }
        // Otherwise choosing the same file again fires no change event.
        target.value = '';
    }

    return (
        <Section title="Play a race or an event log">
            <input ref={inputRef} type="file" hidden onChange={handleFileChange} />
            <HStack gap={1.5}>
                <Button
                    label="Choose file"
                    size="small"
                    variant="secondary"
                    onPress={() => inputRef.current?.click()}
                />
                {description && (
                    <Button
                        label="Eject"
                        size="small"
                        variant="secondary"
                        onPress={firstlotDev.clearPlayback}
                    />
                )}
            </HStack>
            <Text variant="detail" color={description ? 'chartPrimary' : 'textMuted'}>
                {description ??
                    'A race runs when the session starts. A log plays at once, so connect Kit 1 first.'}
            </Text>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
        </Section>
    );
}
