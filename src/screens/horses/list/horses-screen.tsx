import { router } from 'expo-router';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button, EmptyState, IconButton, SearchInput, TabScreen, VStack } from '@/components';
import { useIsRecording } from '@/hooks/use-account';
import { useIsHorseLimitReached } from '@/hooks/use-horse-limit';
import { usePermissions } from '@/hooks/use-permissions';
import { useHorses, useIsStableLoaded } from '@/hooks/use-records';
import { useSyncNow } from '@/hooks/use-sync';
import { FirstSyncState } from '@/screens/shared/first-sync-state';
import { canAddToHorse } from '@/screens/shared/horse-options';
import { SyncIndicator } from '@/screens/shared/sync-indicator';

import { HorseList } from './horse-list';

const styles = StyleSheet.create((theme) => ({
    search: { paddingHorizontal: theme.gutter, paddingBottom: theme.space(2) },
}));

function EmptyStable({ onAddHorse }: { onAddHorse: () => void }): ReactElement {
    const { t } = useTranslation('horses');
    const { canManageStable } = usePermissions();
    return canManageStable ? (
        <EmptyState
            icon={ChessKnight}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{ label: t('list.add'), icon: Plus, onPress: onAddHorse }}
        />
    ) : (
        <EmptyState
            icon={ChessKnight}
            title={t('list.riderEmptyTitle')}
            message={t('list.riderEmptyMessage')}
        />
    );
}

export function HorsesScreen(): ReactElement {
    const { t } = useTranslation('horses');
    const horses = useHorses();
    const isStableLoaded = useIsStableLoaded();
    const isHorseLimitReached = useIsHorseLimitReached();
    const isRecording = useIsRecording();
    const { canManageStable, canRecord } = usePermissions();
    const syncNow = useSyncNow();
    const [query, setQuery] = useState<string | null>(null);

    function addHorse(): void {
        router.push(isHorseLimitReached ? '/settings/plans' : '/horses/new');
    }

    if (!isStableLoaded || horses.length === 0) {
        return (
            <TabScreen title={t('list.title')} right={<SyncIndicator />} onRefresh={syncNow}>
                {isStableLoaded ? (
                    <EmptyStable onAddHorse={addHorse} />
                ) : (
                    <FirstSyncState loadingMessage={t('list.loading')} />
                )}
            </TabScreen>
        );
    }

    const isSearching = query !== null;
    const canStartSession = canRecord && !isRecording && horses.some(canAddToHorse);
    return (
        <TabScreen
            title={t('list.title')}
            isScrollable={false}
            right={
                <>
                    <SyncIndicator />
                    <IconButton
                        icon={isSearching ? X : Search}
                        label={t(isSearching ? 'list.closeSearch' : 'list.search')}
                        onPress={() => setQuery(isSearching ? null : '')}
                    />
                    {canManageStable && (
                        <IconButton
                            variant="primary"
                            icon={Plus}
                            label={t('list.add')}
                            onPress={addHorse}
                        />
                    )}
                </>
            }
            floatingAction={
                canStartSession && (
                    <Button
                        variant="accent"
                        size="large"
                        icon={Play}
                        label={t('list.record')}
                        onPress={() => router.push('/record')}
                    />
                )
            }
        >
            {isSearching && (
                <VStack style={styles.search}>
                    <SearchInput
                        autoFocus
                        label={t('list.search')}
                        value={query}
                        onChangeText={setQuery}
                    />
                </VStack>
            )}
            <HorseList horses={horses} query={query} />
        </TabScreen>
    );
}
