import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Report } from '@/api/types';
import { Avatar, Badge, HStack, Row, RowGroup, Text, VStack } from '@/components';
import { useRecord } from '@/hooks/use-records';
import { describeHorse, formatDateRange, formatShortDate, getLocalDate, joinFacts } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';
import { getMemberName } from '@/screens/shared/member-name';

import { countReaders } from '../count-readers';

const RECENT_REPORT_COUNT = 3;

const styles = StyleSheet.create((theme) => ({
    heading: { paddingVertical: theme.space(3.5) },
    card: { paddingBottom: theme.space(2) },
}));

interface ReportRowProps {
    report: Report;
    isUnread: boolean;
    today: string;
}

function ReportBadge({ report, isUnread }: Omit<ReportRowProps, 'today'>): ReactElement | null {
    const { t } = useTranslation('reports', { keyPrefix: 'list' });
    if (report.recipients === null) {
        return isUnread ? <Badge tone="info" label={t('unread')} /> : null;
    }
    const counts = countReaders(report.recipients);
    if (counts.ownerCount === 0) return <Badge label={t('noOwners')} />;
    const tone = counts.openedCount === counts.ownerCount ? 'success' : 'neutral';
    return <Badge tone={tone} label={t('opened', counts)} />;
}

function ReportRow({ report, isUnread, today }: ReportRowProps): ReactElement {
    const { t } = useTranslation('reports');
    const { clock } = useServices();
    const soleOwnerId = report.recipients?.length === 1 ? report.recipients[0].ownerId : null;
    const soleOwner = useRecord('memberships', soleOwnerId);
    const name = soleOwner && getMemberName(soleOwner);
    const date = formatShortDate(getLocalDate(clock, report.publishedAt));
    return (
        <Row
            title={formatDateRange(report.from, report.to, today)}
            subtitle={name ? t('list.sentTo', { date, name }) : t('list.sent', { date })}
            right={<ReportBadge report={report} isUnread={isUnread} />}
            onPress={() => router.push(`/reports/${report.id}`)}
        />
    );
}

interface HorseReportsCardProps {
    /** One horse's reports, newest first. */
    reports: Report[];
    unreadIds: string[];
    today: string;
}

export function HorseReportsCard({
    reports,
    unreadIds,
    today,
}: HorseReportsCardProps): ReactElement {
    const { t } = useTranslation('reports');
    const [{ horseId, snapshot, recipients }] = reports;
    const { horse, stableName } = snapshot;
    const [isExpanded, setIsExpanded] = useRecyclingState(false, [horseId]);
    const shownReports = reports.filter(
        ({ id }, index) => isExpanded || index < RECENT_REPORT_COUNT || unreadIds.includes(id),
    );
    const hiddenCount = reports.length - shownReports.length;
    const description = joinFacts(describeHorse(horse, today), recipients === null && stableName);

    return (
        <VStack role="group" aria-label={horse.name} style={styles.card}>
            <RowGroup>
                <HStack gap={3} style={styles.heading}>
                    <Avatar name={horse.name} colour={horse.colour} size={48} />
                    <VStack isFlexible>
                        <Text role="heading" variant="cardTitle">
                            {horse.name}
                        </Text>
                        {description !== '' && (
                            <Text variant="detail" color="textMuted">
                                {description}
                            </Text>
                        )}
                    </VStack>
                </HStack>
                {shownReports.map((report) => (
                    <ReportRow
                        key={report.id}
                        report={report}
                        isUnread={unreadIds.includes(report.id)}
                        today={today}
                    />
                ))}
                {hiddenCount > 0 && (
                    <Row
                        icon={ChevronDown}
                        title={t('list.showEarlier', { count: hiddenCount })}
                        hasChevron={false}
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </RowGroup>
        </VStack>
    );
}
