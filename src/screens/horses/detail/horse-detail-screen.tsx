import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Horse } from '@/api/types';
import {
    FIXED_SCROLL_POSITION,
    Notice,
    Screen,
    SegmentedControl,
    useRefreshControl,
    VStack,
} from '@/components';
import { useHorseSessions } from '@/hooks/use-history';
import { useHistoryAccess } from '@/hooks/use-history-access';
import { useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { HorseRoute } from '@/screens/shared/horse-route';
import { PartialHistoryState } from '@/screens/shared/partial-history-state';

import { BestsTab } from './bests/bests-tab';
import { CompareTab } from './compare/compare-tab';
import { WeekSection } from './history/week-section';
import { findUnevenSessionIds, groupByWeek } from './history/weeks';
import { HorseHeading } from './horse-heading';
import { HorseMenu } from './horse-menu';
import { NoWorkState } from './no-work-state';
import { TrendsTab } from './trends/trends-tab';

const TABS = ['history', 'trends', 'bests', 'compare'] as const;

type Tab = (typeof TABS)[number];

const styles = StyleSheet.create((theme) => ({ panel: { paddingTop: theme.space(2) } }));

/** The content of every tab but a History with sessions, which the list itself renders. */
function TabPanel({ horse, tab }: { horse: Horse; tab: Tab }): ReactElement {
    const { t } = useTranslation('history');
    const access = useHistoryAccess(horse);
    if (access !== 'complete') return <PartialHistoryState horse={horse} />;
    switch (tab) {
        case 'trends':
            return <TrendsTab horse={horse} />;
        case 'bests':
            return <BestsTab horse={horse} />;
        case 'compare':
            return <CompareTab horse={horse} />;
        case 'history':
            return (
                <NoWorkState
                    canLogWork
                    horse={horse}
                    icon={History}
                    title={t('list.emptyTitle')}
                    message={t('list.emptyMessage')}
                />
            );
    }
}

function HorseDetail({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('history');
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    const today = useToday();
    const sessions = useHorseSessions(horse.id);
    const access = useHistoryAccess(horse);
    const syncNow = useSyncNow();
    const [tab, setTab] = useState<Tab>('history');
    const refreshControl = useRefreshControl(syncNow);

    const isComplete = access === 'complete';
    const weeks = useMemo(() => groupByWeek(sessions), [sessions]);
    const unevenSessionIds = useMemo(
        () => findUnevenSessionIds(sessions, isComplete),
        [sessions, isComplete],
    );
    const listedWeeks = tab === 'history' ? weeks : [];

    const header = (
        <VStack gap={3}>
            <HorseHeading horse={horse} />
            <SegmentedControl
                isTabList
                label={t('tabs.label')}
                options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
                value={tab}
                onChange={setTab}
            />
            {!isComplete && listedWeeks.length > 0 && (
                <Notice message={t(access === 'syncing' ? 'list.partial' : 'list.ownRidesOnly')} />
            )}
        </VStack>
    );

    return (
        <Screen isScrollable={false} right={<HorseMenu horse={horse} />}>
            <FlashList
                data={listedWeeks}
                keyExtractor={(week) => week.startDate}
                renderItem={({ item }) => (
                    <WeekSection
                        week={item}
                        unevenSessionIds={unevenSessionIds}
                        hasTotals={isComplete}
                        today={today}
                    />
                )}
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <VStack gap={2} style={styles.panel}>
                        <TabPanel horse={horse} tab={tab} />
                    </VStack>
                }
                contentContainerStyle={{
                    paddingHorizontal: theme.gutter,
                    paddingBottom: insets.bottom + theme.space(4),
                }}
                maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
                showsVerticalScrollIndicator={false}
                refreshControl={refreshControl}
            />
        </Screen>
    );
}

export function HorseDetailScreen(): ReactElement {
    return <HorseRoute component={HorseDetail} />;
}
