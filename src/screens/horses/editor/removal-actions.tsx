import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { requestConfirmation, Row, RowGroup, showToast } from '@/components';
import { useHorseSessions, useIsHistoryComplete } from '@/hooks/use-history';
import { useIsHorseLimitReached } from '@/hooks/use-horse-limit';
import { useStableActions } from '@/hooks/use-stable-actions';
import { trySave } from '@/screens/shared/try-save';

import type { HorseEditor } from './use-horse-editor';

interface RemovalActionsProps {
    horse: Horse;
    editor: Pick<HorseEditor, 'isDirty' | 'leaveScreen'>;
}

export function RemovalActions({ horse, editor }: RemovalActionsProps): ReactElement {
    const { t } = useTranslation('horses');
    const actions = useStableActions();
    const isHorseLimitReached = useIsHorseLimitReached();
    const sessionCount = useHorseSessions(horse.id).length;
    const isCountKnown = useIsHistoryComplete() && sessionCount > 0;
    const { id, name } = horse;

    function removeHorse(write: () => void, message: string): void {
        if (trySave(write)) {
            showToast(message);
            editor.leaveScreen(() => router.dismissTo('/'));
        }
    }

    async function archiveHorse(): Promise<void> {
        const isConfirmed =
            !editor.isDirty ||
            (await requestConfirmation({
                title: t('editor.archiveTitle'),
                message: t('editor.archiveMessage'),
                confirmLabel: t('editor.archive'),
            }));
        if (isConfirmed) {
            const write = (): void => actions.updateHorse(id, { archived: true });
            removeHorse(write, t('editor.archived', { name }));
        }
    }

    function restoreHorse(): void {
        if (isHorseLimitReached) {
            router.push('/settings/plans');
        } else if (trySave(() => actions.updateHorse(id, { archived: false }))) {
            showToast(t('editor.restored', { name }));
        }
    }

    async function deleteHorse(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('editor.deleteTitle', { name }),
            message: isCountKnown
                ? t('editor.deleteMessageWithCount', { count: sessionCount })
                : t('editor.deleteMessage'),
            confirmLabel: t('editor.delete'),
            isDestructive: true,
        });
        if (isConfirmed) removeHorse(() => actions.deleteHorse(id), t('editor.deleted', { name }));
    }

    return (
        <RowGroup>
            {horse.archived ? (
                <Row
                    icon={ArchiveRestore}
                    title={t('editor.restore')}
                    subtitle={isHorseLimitReached ? t('editor.restoreAtLimit') : undefined}
                    hasChevron={isHorseLimitReached}
                    onPress={restoreHorse}
                />
            ) : (
                <Row
                    icon={Archive}
                    title={t('editor.archive')}
                    subtitle={t('editor.archiveDetail')}
                    hasChevron={false}
                    onPress={() => void archiveHorse()}
                />
            )}
            <Row
                icon={Trash2}
                title={t('editor.delete')}
                isDestructive
                onPress={() => void deleteHorse()}
            />
        </RowGroup>
    );
}
