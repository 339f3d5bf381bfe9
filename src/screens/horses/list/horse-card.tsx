import dayjs from 'dayjs';
import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Avatar, Card, HStack, PendingCloud, ScoreRing, Text, VStack } from '@/components';
import { usePendingState } from '@/hooks/use-sync';
import { describeHorse, formatShortDate, i18n, joinFacts } from '@/locale';
import { BASELINE_DAY_COUNT } from '@/metrics/acwr';
import { DAYS_PER_WEEK, getDayNumber } from '@/metrics/dates';
import type { HorseStatus } from '@/metrics/horse-status';
import { HorseBadges } from '@/screens/shared/horse-badges';

import type { HorseEntry } from './horse-entries';

const AVATAR_SIZE = 42;
const RING_SIZE = 52;

const styles = StyleSheet.create((theme) => ({
    card: {
        marginBottom: theme.space(2),
        paddingHorizontal: theme.space(3.5),
        paddingVertical: theme.space(3.5),
    },
    name: { flexShrink: 1 },
}));

function describeRecentWork({ acwr, lastWorkedDate }: HorseStatus, today: string): string {
    if (acwr.state === 'building' && acwr.dayCount > 0) {
        return i18n.t('horses:card.baselineDay', { day: acwr.dayCount, total: BASELINE_DAY_COUNT });
    }
    if (lastWorkedDate === null) return i18n.t('horses:card.noRecentWork');
    const daysAgo = getDayNumber(today) - getDayNumber(lastWorkedDate);
    if (daysAgo === 0) return i18n.t('horses:card.workedToday');
    if (daysAgo === 1) return i18n.t('horses:card.workedYesterday');
    const day =
        daysAgo < DAYS_PER_WEEK
            ? dayjs(lastWorkedDate).format('dddd')
            : formatShortDate(lastWorkedDate);
    return i18n.t('horses:card.workedOn', { day });
}

function ReadinessRing({ status }: { status: HorseStatus | null }): ReactElement {
    const { t } = useTranslation('horses');
    const score = status?.score ?? null;
    const isEstimate = status?.isScoreEstimated ?? false;
    return (
        <VStack gap={1} align="center">
            <ScoreRing score={score} label={t('card.readiness')} size={RING_SIZE} />
            {isEstimate && (
                <Text variant="caption" color="textMuted">
                    {t('card.estimate')}
                </Text>
            )}
        </VStack>
    );
}

interface HorseCardProps {
    entry: HorseEntry;
    today: string;
}

export const HorseCard = memo(function HorseCard({ entry, today }: HorseCardProps): ReactElement {
    const { horse, status } = entry;
    const pendingState = usePendingState('horses', horse.id);
    const facts = joinFacts(
        describeHorse({ ...horse, colour: null }, today),
        status && describeRecentWork(status, today),
    );
    return (
        <Card style={styles.card} onPress={() => router.push(`/horses/${horse.id}`)}>
            <HStack gap={2.5}>
                <Avatar name={horse.name} colour={horse.colour} size={AVATAR_SIZE} />
                <VStack isFlexible gap={1}>
                    <VStack>
                        <HStack gap={1.5}>
                            <Text variant="cardTitle" style={styles.name}>
                                {horse.name}
                            </Text>
                            <PendingCloud state={pendingState} />
                        </HStack>
                        {facts !== '' && (
                            <Text variant="detail" color="textMuted">
                                {upperFirst(facts)}
                            </Text>
                        )}
                    </VStack>
                    <HorseBadges horse={horse} status={status} />
                </VStack>
                {horse.isHistoryVisible && !horse.archived && <ReadinessRing status={status} />}
            </HStack>
        </Card>
    );
});
