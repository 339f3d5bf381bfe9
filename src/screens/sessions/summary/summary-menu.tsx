import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session, Track } from '@/api/types';
import { ActionMenu, goBack, requestConfirmation, showToast, type MenuAction } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { usePermissions } from '@/hooks/use-permissions';
import { useTrack } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { describeWork } from '@/locale';
import { trySave } from '@/screens/shared/try-save';
import type { SessionTrace } from '@/screens/shared/use-session-trace';
import { createOutlinePoints } from '@/tracks/lap';
import { filterPositioned, getCentre } from '@/tracks/path';

import { useExportActions } from './use-export-actions';

function useTrackActions(session: Session, trace: SessionTrace | null): MenuAction[] {
    const { t } = useTranslation('summary');
    const actions = useStableActions();
    const track = useTrack(session.trackId);
    const { canManageStable } = usePermissions();

    async function saveOutline(
        { id, name }: Track,
        { samples, fastestEffort }: SessionTrace,
    ): Promise<void> {
        const points = createOutlinePoints(filterPositioned(samples), fastestEffort);
        if (points === null) return showToast(t('outline.tooShort'));
        const isConfirmed = await requestConfirmation({
            title: t('outline.title', { track: name }),
            message: t('outline.message'),
            confirmLabel: t('outline.confirm'),
        });
        const changes = { outline: { kind: 'recorded' as const, points }, ...getCentre(points) };
        if (isConfirmed && trySave(() => actions.updateTrack(id, changes))) {
            showToast(t('outline.saved', { track: name }));
        }
    }

    if (!canManageStable || track === null || trace === null || session.metrics.distanceM === null)
        return [];
    return [
        {
            label: t('menu.finishLine'),
            icon: Flag,
            onPress: () =>
                router.push(`/settings/tracks/${track.id}/finish-line?sessionId=${session.id}`),
        },
        { label: t('menu.outline'), icon: Route, onPress: () => void saveOutline(track, trace) },
    ];
}

interface SummaryMenuProps {
    session: Session;
    trace: SessionTrace | null;
    canEdit: boolean;
}

export function SummaryMenu({ session, trace, canEdit }: SummaryMenuProps): ReactElement {
    const { t } = useTranslation('summary');
    const format = useFormat();
    const actions = useStableActions();
    const { canEditSession } = usePermissions();
    const trackActions = useTrackActions(session, trace);
    const exportActions = useExportActions(session, trace);

    async function deleteSession(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('delete.title'),
            message: t('delete.message'),
            confirmLabel: t('delete.confirm'),
            isDestructive: true,
        });
        if (isConfirmed && trySave(() => actions.deleteSession(session.id))) {
            goBack();
            showToast(t('delete.done'));
        }
    }

    return (
        <ActionMenu
            title={describeWork(session, format)}
            actions={[
                canEdit && {
                    label: t('menu.edit'),
                    description: t('menu.editDetail'),
                    icon: Pencil,
                    onPress: () => router.push(`/sessions/${session.id}/edit`),
                },
                canEdit &&
                    session.entryMethod === 'recorded' && {
                        label: t('menu.trim'),
                        icon: Scissors,
                        onPress: () => router.push(`/sessions/${session.id}/trim`),
                    },
                ...exportActions,
                ...trackActions,
                canEditSession(session) && {
                    label: t('menu.delete'),
                    icon: Trash2,
                    isDestructive: true,
                    onPress: () => void deleteSession(),
                },
            ]}
        />
    );
}
