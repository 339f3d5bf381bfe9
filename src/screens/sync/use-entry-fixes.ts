import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components';
import { useAccountMemberships, useStableId } from '@/hooks/use-account';
import { trySave } from '@/screens/shared/try-save';
import { isPendingRecording, type OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

import type { EntryDescription } from './describe-entry';

export type FixSheet = 'move' | 'rename';

interface Fix {
    label: string;
    onPress(): void;
}

interface EntryFixes {
    /** The fix that addresses the reason for the refusal, when there is one. */
    mainFix: Fix | null;
    otherFixes: Fix[];
}

export function useEntryFixes(
    { actions, stableId }: StableContext,
    entry: OutboxEntry,
    description: EntryDescription,
    openSheet: (sheet: FixSheet) => void,
): EntryFixes {
    const { t } = useTranslation(['sync', 'common']);
    const isOpenStable = useStableId() === stableId;
    const isMember = useAccountMemberships().some((item) => item.stableId === stableId);
    const isRecording = isPendingRecording(entry);
    const isRefused = entry.refusal !== null;

    function getMainFix(): Fix | null {
        const code = entry.refusal?.code;
        const isHorseAtFault =
            !isRefused || code === 'horse_not_found' || code === 'horse_read_only';
        if (entry.resource === 'sessions' && isHorseAtFault) {
            return { label: t('fixes.move'), onPress: () => openSheet('move') };
        }
        if (entry.resource === 'horses' && code === 'duplicate_name') {
            return { label: t('fixes.rename'), onPress: () => openSheet('rename') };
        }
        if (isOpenStable && code === 'horse_limit_reached') {
            return { label: t('fixes.plans'), onPress: () => router.push('/settings/plans') };
        }
        return null;
    }

    function createConfirmedFix(kind: 'discard' | 'deleteRecording', action: () => void): Fix {
        const label = t(`fixes.${kind}`);
        async function confirmAction(): Promise<void> {
            const isConfirmed = await requestConfirmation({
                title: t(`fixes.${kind}Title`),
                message: t(`fixes.${kind}Message`, { ...description }),
                confirmLabel: label,
                isDestructive: true,
            });
            if (isConfirmed) {
                trySave(action);
            }
        }
        return { label, onPress: () => void confirmAction() };
    }

    const otherFixes = compact([
        isRefused && {
            label: t('common:actions.retry'),
            onPress: () => trySave(() => actions.retryEntry(entry)),
        },
        isRefused &&
            !isRecording &&
            createConfirmedFix('discard', () => actions.discardEntry(entry)),
        isRecording &&
            isOpenStable && {
                label: t('fixes.view'),
                onPress: () => router.push(`/sessions/${entry.recordId}`),
            },
        // A former member cannot open the session's summary, where it is otherwise deleted.
        isRecording &&
            !isMember &&
            createConfirmedFix('deleteRecording', () => actions.deleteSession(entry.recordId)),
    ]);
    return { mainFix: getMainFix(), otherFixes };
}
