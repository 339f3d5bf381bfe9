import { i18n } from '@/locale';
import { MIN_SESSION_DURATION_MS } from '@/recording/constants';
import type { Recorder } from '@/recording/types';
import type { Clock } from '@/services/clock/types';

import type { WatchCommand } from './messages';

/** Messages queue while the phone app is not running, so a command can arrive much later. */
export const MAX_COMMAND_AGE_MS = 10_000;

/** Returns why the command was refused, in the rider's words, or `null` when it was carried out. */
type CommandHandler = (command: WatchCommand) => string | null;

function startSession(recorder: Recorder, { horseId }: WatchCommand): string | null {
    const { phase, setup } = recorder.store.getState();
    if (phase === 'draft' && setup !== null && setup.horseId !== horseId) {
        return i18n.t('watch:refusal.horseChanged', { horseName: setup.horseName });
    }
    const result = recorder.start();
    return result.isStarted ? null : i18n.t(`watch:refusal.${result.refusal}`);
}

function stopSession(recorder: Recorder, command: WatchCommand): string | null {
    const { phase, sessionId } = recorder.store.getState();
    if (phase !== 'live' || sessionId !== command.sessionId)
        return i18n.t('watch:refusal.sessionEnded');
    // Stopping this early discards the recording, which only the phone's confirmation explains.
    if (recorder.liveStore.getState().elapsedS * 1000 < MIN_SESSION_DURATION_MS) {
        return i18n.t('watch:refusal.tooShort');
    }
    recorder.stop();
    return null;
}

export function createCommandHandler(recorder: Recorder, clock: Clock): CommandHandler {
    const results = new Map<string, { issuedAtMs: number; refusal: string | null }>();

    function isStale(issuedAtMs: number): boolean {
        return Math.abs(clock.getWallTimeMs() - issuedAtMs) > MAX_COMMAND_AGE_MS;
    }

    return (command) => {
        if (command.action === 'refresh') return null;
        if (isStale(command.issuedAtMs)) return i18n.t('watch:refusal.stale');

        const earlierResult = results.get(command.commandId);
        if (earlierResult) return earlierResult.refusal;

        results.forEach(({ issuedAtMs }, commandId) => {
            if (isStale(issuedAtMs)) results.delete(commandId);
        });
        const runCommand = command.action === 'start' ? startSession : stopSession;
        const refusal = runCommand(recorder, command);
        results.set(command.commandId, { issuedAtMs: command.issuedAtMs, refusal });
        return refusal;
    };
}
