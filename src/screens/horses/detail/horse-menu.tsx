import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { ActionMenu } from '@/components';
import { createHistoryCsv } from '@/export/history-csv';
import { useFormat } from '@/hooks/use-format';
import { useHorseSessions } from '@/hooks/use-history';
import { useHistoryAccess } from '@/hooks/use-history-access';
import { usePermissions } from '@/hooks/use-permissions';
import { useTracks } from '@/hooks/use-records';
import { useShareFile } from '@/hooks/use-share-file';
import { useToday } from '@/hooks/use-today';
import { canAddToHorse } from '@/screens/shared/horse-options';

export function HorseMenu({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const today = useToday();
    const sessions = useHorseSessions(horse.id);
    const tracks = useTracks();
    const shareFile = useShareFile();
    const { canManageStable } = usePermissions();
    const canExport = useHistoryAccess(horse) === 'complete' && sessions.length > 0;
    const canAdd = canAddToHorse(horse);

    function exportHistory(): void {
        void shareFile(() =>
            createHistoryCsv({ horseName: horse.name, sessions, tracks, today }, format),
        );
    }

    return (
        <ActionMenu
            title={horse.name}
            actions={[
                canAdd && {
                    label: t('menu.record'),
                    icon: Play,
                    onPress: () => router.push(`/record?horseId=${horse.id}`),
                },
                canAdd && {
                    label: t('menu.reading'),
                    icon: HeartPulse,
                    onPress: () => router.push(`/horses/${horse.id}/hrv`),
                },
                canAdd && {
                    label: t('menu.logWork'),
                    icon: NotebookPen,
                    onPress: () => router.push(`/log-work?horseId=${horse.id}`),
                },
                canAdd &&
                    canManageStable && {
                        label: t('menu.report'),
                        icon: FileText,
                        onPress: () => router.push(`/reports/new?horseId=${horse.id}`),
                    },
                canExport && {
                    label: t('menu.export'),
                    description: t('menu.exportDetail'),
                    icon: Share,
                    onPress: exportHistory,
                },
                canManageStable && {
                    label: t('menu.edit'),
                    icon: Pencil,
                    onPress: () => router.push(`/horses/${horse.id}/edit`),
                },
            ]}
        />
    );
}
