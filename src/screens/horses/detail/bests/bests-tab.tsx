import { router } from 'expo-router';
import chunk from 'lodash/chunk';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Horse, Session } from '@/api/types';
import {
    Card,
    CardHeading,
    HStack,
    Icon,
    Metric,
    RecoveryChart,
    Row,
    ScoreRing,
    Text,
    VStack,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useHorseSessions } from '@/hooks/use-history';
import { useTrack } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import {
    describeWork,
    formatDay,
    formatMeasurement,
    formatNumber,
    joinFacts,
    measureTime,
} from '@/locale';
import { getBestRecovery, getBests, type DistanceBest } from '@/metrics/bests';

import { NoWorkState } from '../no-work-state';

const COLUMN_COUNT = 2;

const styles = StyleSheet.create((theme) => ({
    timeCard: { flex: 1, paddingHorizontal: theme.space(4.5) },
    hint: { paddingHorizontal: theme.space(1) },
}));

function BestTimeCard({ distanceM, best }: DistanceBest<Session>): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const today = useToday();
    const track = useTrack(best?.session.trackId);
    const distance = format.formatDistance(distanceM);
    const time = measureTime(best?.time.rawS ?? null);
    const speed = best ? format.formatSpeed(distanceM / best.time.rawS) : t('bests.notSet');
    const day = best && formatDay(best.session.localDate, today);
    return (
        <Card
            gap={2}
            style={styles.timeCard}
            aria-label={`${distance}: ${joinFacts(best && formatMeasurement(time), speed, day, track?.name)}`}
            onPress={best ? () => router.push(`/sessions/${best.session.id}`) : undefined}
        >
            <HStack gap={1.5}>
                <Icon icon={Trophy} size={16} color={best ? 'chartPrimary' : 'textMuted'} />
                <VStack isFlexible>
                    <Text variant="label">{distance}</Text>
                </VStack>
                {best && <Icon icon={ChevronRight} size={18} />}
            </HStack>
            <Metric label={speed} {...time} />
            {best && (
                <VStack>
                    <Text variant="detail">{day}</Text>
                    <Text variant="caption" color="textMuted">
                        {track?.name}
                    </Text>
                </VStack>
            )}
        </Card>
    );
}

function BestRecoveryCard({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation(['history', 'summary']);
    const format = useFormat();
    const today = useToday();
    const track = useTrack(session.trackId);
    const { peakHr, recoveryHr, recoveryScore, recoveryOrigin } = session.metrics;
    return (
        <Card gap={1}>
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

            <Row
                title={describeWork(session, format)}
                subtitle={joinFacts(formatDay(session.localDate, today), track?.name)}
                onPress={() => router.push(`/sessions/${session.id}`)}
            />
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
        <VStack gap={2}>
            {chunk(bests, COLUMN_COUNT).map((rowBests) => (
                <HStack key={rowBests[0].distanceM} gap={2} align="stretch">
                    {rowBests.map((best) => (
                        <BestTimeCard key={best.distanceM} {...best} />
                    ))}
                </HStack>
            ))}
            <Text variant="caption" color="textMuted" style={styles.hint}>
                {t('bests.timesHint')}
            </Text>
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
