import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import {
    Card,
    CardHeading,
    Divider,
    RecoveryChart,
    Row,
    RowGroup,
    ScoreRing,
    VStack,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useHorseSessions } from '@/hooks/use-history';
import { useTrack } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { describeWork, formatDay, formatNumber, formatTime, joinFacts } from '@/locale';
import { getBestRecovery, getBests, type DistanceBest } from '@/metrics/bests';

import { RowFigure } from '../figure-parts';
import { NoWorkState } from '../horse-states';

function BestTimeRow({ distanceM, best }: DistanceBest<Session>): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const today = useToday();
    const track = useTrack(best?.session.trackId);
    const title = format.formatDistance(distanceM);
    if (best === null) {
        return <Row icon={Trophy} iconColor="textMuted" title={title} value={t('bests.notSet')} />;
    }
    const { session, time } = best;
    return (
        <Row
            icon={Trophy}
            iconColor="chartPrimary"
            title={title}
            subtitle={joinFacts(formatDay(session.localDate, today), track?.name)}
            right={
                <RowFigure
                    value={formatTime(time.rawS)}
                    label={format.formatSpeed(distanceM / time.rawS)}
                />
            }
            onPress={() => router.push(`/sessions/${session.id}`)}
        />
    );
}

function BestRecoveryCard({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation(['history', 'summary']);
    const format = useFormat();
    const today = useToday();
    const track = useTrack(session.trackId);
    const { peakHr, recoveryHr, recoveryScore, recoveryOrigin } = session.metrics;
    return (
        <Card>
            <CardHeading
                title={t('bests.recovery')}
                subtitle={t('bests.recoveryDetail', {
                    peakHr: formatNumber(peakHr),
                    finalHr: formatNumber(recoveryHr.s240),
                })}
                right={<ScoreRing score={recoveryScore} label={t('summary:recovery.score')} />}
            />
            <RecoveryChart
                heartRates={recoveryHr}
                peakHr={peakHr}
                originLabel={
                    recoveryOrigin === 'hardWorkEnd' ? t('summary:recovery.workEnd') : undefined
                }
            />
            <VStack>
                <Divider />
                <Row
                    title={describeWork(session, format)}
                    subtitle={joinFacts(formatDay(session.localDate, today), track?.name)}
                    onPress={() => router.push(`/sessions/${session.id}`)}
                />
            </VStack>
        </Card>
    );
}

export function BestsTab({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('history');
    const { units } = useFormat();
    const sessions = useHorseSessions(horse.id);
    const bests = useMemo(() => getBests(sessions, units), [sessions, units]);
    const recoverySession = useMemo(() => getBestRecovery(sessions), [sessions]);

    if (recoverySession === null && bests.every(({ best }) => best === null)) {
        return (
            <NoWorkState
                horse={horse}
                icon={Trophy}
                title={t('bests.emptyTitle')}
                message={t('bests.emptyMessage')}
            />
        );
    }
    return (
        <VStack gap={3}>
            <RowGroup hint={t('bests.timesHint')}>
                {bests.map((best) => (
                    <BestTimeRow key={best.distanceM} {...best} />
                ))}
            </RowGroup>
            {recoverySession ? (
                <BestRecoveryCard session={recoverySession} />
            ) : (
                <Card>
                    <CardHeading title={t('bests.recovery')} subtitle={t('bests.noRecovery')} />
                </Card>
            )}
        </VStack>
    );
}
