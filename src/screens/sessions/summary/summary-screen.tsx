import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Card, Screen } from '@/components';
import { useHorseSessions } from '@/hooks/use-history';
import { useHistoryAccess } from '@/hooks/use-history-access';
import { useHorse } from '@/hooks/use-records';
import { useSyncNow } from '@/hooks/use-sync';
import { DetailsState } from '@/screens/shared/details-state';
import { useSessionTrace } from '@/screens/shared/use-session-trace';

import { SessionRoute, useCanEditSession } from '../session-route';
import { AboutSection } from './about-section';
import { ClosingTimesCard } from './closing-times-card';
import { DropoutList } from './dropout-list';
import { LoadGapNotice } from './load-gap-notice';
import { OverviewCard } from './overview-card';
import { RecoveryCard } from './recovery-card';
import { SectionalsSection } from './sectionals-section';
import { SpeedCard } from './speed-card';
import { StatusNotices } from './status-notices';
import { SummaryHeading } from './summary-heading';
import { SummaryMenu } from './summary-menu';
import { SymmetryCard } from './symmetry-card';

function Summary({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation('summary');
    const horse = useHorse(session.horseId);
    const horseSessions = useHorseSessions(session.horseId);
    const historyAccess = useHistoryAccess(horse);
    const canEdit = useCanEditSession(session);
    const syncNow = useSyncNow();
    const { query, trace } = useSessionTrace(session);

    // A best or a "usual" computed from part of a history would be wrong.
    const history = historyAccess === 'complete' ? horseSessions : [];
    const isRecorded = session.entryMethod === 'recorded';
    // Placeholder details predate the session's latest change, so they can lack its adjustment.
    const isAdjusted = session.weatherStatus === 'adjusted' && !query.isPlaceholderData;

    return (
        <Screen
            title={horse?.name ?? t('unknownHorse')}
            right={<SummaryMenu session={session} trace={trace} canEdit={canEdit} />}
            onRefresh={syncNow}
        >
            <SummaryHeading session={session} history={history} />
            <OverviewCard session={session} trace={trace} />
            <StatusNotices session={session} horse={horse} />
            <LoadGapNotice session={session} canEdit={canEdit} />
            {isRecorded && trace === null && (
                <Card>
                    <DetailsState query={query} />
                </Card>
            )}
            {trace && (
                <>
                    <SectionalsSection session={session} trace={trace} isAdjusted={isAdjusted} />
                    <ClosingTimesCard trace={trace} isAdjusted={isAdjusted} />
                    <SpeedCard session={session} trace={trace} />
                </>
            )}
            {isRecorded && (
                <>
                    <RecoveryCard session={session} horse={horse} history={history} trace={trace} />
                    <SymmetryCard session={session} horse={horse} history={history} trace={trace} />
                </>
            )}
            {trace && <DropoutList trace={trace} />}
            <AboutSection session={session} horse={horse} canEdit={canEdit} />
        </Screen>
    );
}

export function SummaryScreen(): ReactElement {
    return <SessionRoute component={Summary} />;
}
