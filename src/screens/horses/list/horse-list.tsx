import { FlashList } from '@shopify/flash-list';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { Horse } from '@/api/types';
import {
    Chips,
    EmptyState,
    FIXED_SCROLL_POSITION,
    FLOATING_ACTION_CLEARANCE,
    useRefreshControl,
    VStack,
} from '@/components';
import { useRecentHistories } from '@/hooks/use-history';
import { useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { canAddToHorse } from '@/screens/shared/horse-options';

import { DailyActions } from './daily-actions';
import { HorseCard } from './horse-card';
import {
    buildHorseEntries,
    filterEntries,
    HORSE_FILTERS,
    searchEntries,
    type HorseFilter,
} from './horse-entries';
import { StableNotices } from './stable-notices';

/** These filters are offered even when no horse matches. */
const PERMANENT_FILTERS: HorseFilter[] = ['all', 'attention', 'peaking'];

const styles = StyleSheet.create((theme) => ({
    header: { paddingTop: theme.space(1), paddingBottom: theme.space(2) },
}));

interface HorseListProps {
    horses: Horse[];
    /** `null` while the search field is closed. */
    query: string | null;
}

export function HorseList({ horses, query }: HorseListProps): ReactElement {
    const { t } = useTranslation('horses');
    const { theme } = useUnistyles();
    const histories = useRecentHistories();
    const today = useToday();
    const syncNow = useSyncNow();
    const [filter, setFilter] = useState<HorseFilter>('all');
    const refreshControl = useRefreshControl(syncNow);

    const entries = useMemo(
        () => buildHorseEntries(horses, histories, today),
        [horses, histories, today],
    );
    const activeHorses = horses.filter(canAddToHorse);
    const filterOptions = HORSE_FILTERS.flatMap((value) => {
        const count = filterEntries(entries, value).length;
        const isOffered = count > 0 || value === filter || PERMANENT_FILTERS.includes(value);
        return isOffered ? [{ value, label: t(`list.filter.${value}`, { count }) }] : [];
    });

    const header = (
        <VStack gap={2} style={styles.header}>
            <StableNotices />
            <Chips
                isScrollable
                label={t('list.filterLabel')}
                options={filterOptions}
                value={filter}
                onChange={setFilter}
            />
            {activeHorses.length > 0 && <DailyActions horses={activeHorses} />}
        </VStack>
    );
    const emptyFilterState = (
        <EmptyState
            icon={ListFilter}
            title={t(`list.emptyFilter.${filter}`)}
            message={t(`list.emptyFilterMessage.${filter}`)}
            secondaryAction={
                filter === 'all'
                    ? undefined
                    : { label: t('list.showAll'), onPress: () => setFilter('all') }
            }
        />
    );
    const noMatchState = (
        <EmptyState
            icon={SearchX}
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
        />
    );

    return (
        <FlashList
            data={query === null ? filterEntries(entries, filter) : searchEntries(entries, query)}
            keyExtractor={({ horse }) => horse.id}
            renderItem={({ item }) => <HorseCard entry={item} today={today} />}
            ListHeaderComponent={query === null ? header : null}
            ListEmptyComponent={query === null ? emptyFilterState : noMatchState}
            contentContainerStyle={{
                paddingHorizontal: theme.gutter,
                paddingBottom: FLOATING_ACTION_CLEARANCE,
            }}
            maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
        />
    );
}
