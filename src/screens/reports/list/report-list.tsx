import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Report } from '@/api/types';
import { FIXED_SCROLL_POSITION, Notice, useRefreshControl } from '@/components';
import { useUnreadReportIds } from '@/hooks/use-reports';
import { useIsOnline, useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';

import { HorseReportsCard } from './horse-reports-card';

const styles = StyleSheet.create((theme) => ({ notice: { paddingBottom: theme.space(2) } }));

/** Groups `reports` by horse. The horse with the newest report comes first. */
export function ReportList({ reports }: { reports: Report[] }): ReactElement {
    const { t } = useTranslation('reports');
    const { theme } = useUnistyles();
    const today = useToday();
    const unreadIds = useUnreadReportIds();
    const isOnline = useIsOnline();
    const refreshControl = useRefreshControl(useSyncNow());
    const newestFirst = orderBy(reports, ({ publishedAt }) => Date.parse(publishedAt), 'desc');
    const reportsByHorseId = groupBy(newestFirst, 'horseId');

    const offlineNotice = (
        <View style={styles.notice}>
            <Notice tone="neutral" icon={CloudOff} message={t('list.offline')} />
        </View>
    );

    return (
        <FlashList
            // Recycled cells keep their mount order, which is the order that screen readers follow.
            key={Object.keys(reportsByHorseId).join()}
            data={Object.values(reportsByHorseId)}
            keyExtractor={([{ horseId }]) => horseId}
            renderItem={({ item }) => (
                <HorseReportsCard reports={item} unreadIds={unreadIds} today={today} />
            )}
            ListHeaderComponent={isOnline ? null : offlineNotice}
            contentContainerStyle={{
                paddingHorizontal: theme.gutter,
                paddingVertical: theme.space(2),
            }}
            maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
        />
    );
}
