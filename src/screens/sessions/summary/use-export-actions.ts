import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import type { MenuAction } from '@/components';
import { createSessionCsv } from '@/export/session-csv';
import type { SessionExport } from '@/export/session-export';
import { createSessionGpx } from '@/export/session-gpx';
import { useFormat } from '@/hooks/use-format';
import { useHorse } from '@/hooks/use-records';
import { useShareFile } from '@/hooks/use-share-file';
import type { SessionTrace } from '@/screens/shared/use-session-trace';
import type { TextFile } from '@/services/sharing/types';

/** A manual entry has no export, and a session without positions has no GPX. */
export function useExportActions(session: Session, trace: SessionTrace | null): MenuAction[] {
    const { t } = useTranslation(['history', 'summary']);
    const format = useFormat();
    const horseName = useHorse(session.horseId)?.name ?? t('summary:unknownHorse');
    const shareFile = useShareFile();

    function createAction(
        fileType: 'gpx' | 'csv',
        createFile: (sessionExport: SessionExport) => TextFile,
    ): MenuAction {
        return {
            label: t(`export.${fileType}`),
            description: t(trace ? `export.${fileType}Detail` : 'export.needsDetails'),
            icon: fileType === 'gpx' ? MapIcon : FileSpreadsheet,
            isDisabled: trace === null,
            onPress: () => {
                if (trace === null) return;
                const { range, allSamples: samples } = trace;
                void shareFile(() => createFile({ session, horseName, range, samples }));
            },
        };
    }

    if (session.entryMethod === 'manual') return [];
    const csvAction = createAction('csv', (sessionExport) =>
        createSessionCsv(sessionExport, format),
    );
    if (session.metrics.distanceM === null) return [csvAction];
    return [createAction('gpx', createSessionGpx), csvAction];
}
