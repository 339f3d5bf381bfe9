import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, Text, Touchable } from '@/components';
import { useSyncStatus } from '@/hooks/use-sync';
import { type ColorName, TONE_COLORS } from '@/theme/tokens';

import { useSyncSummary } from './use-sync-summary';

const styles = StyleSheet.create((theme) => ({
    indicator: (background: ColorName) => ({
        minWidth: theme.size.target,
        height: theme.size.target,
        paddingHorizontal: theme.space(3),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[background],
    }),
}));

/** A header button that opens Sync. It is hidden while all is well, ordinary uploads included. */
export function SyncIndicator(): ReactElement | null {
    const { t } = useTranslation('sync');
    const { state, label, icon, tone } = useSyncSummary();
    const { isSyncing, pendingCount, refusedCount } = useSyncStatus();
    if (state === 'synced' || (state === 'pending' && isSyncing)) {
        return null;
    }

    const { foreground, background } = TONE_COLORS[tone];
    const count = refusedCount > 0 ? refusedCount : pendingCount;
    return (
        <Touchable
            aria-label={t('indicatorLabel', { status: label })}
            onPress={() => router.push('/settings/sync')}
            style={styles.indicator(tone === 'neutral' ? 'surface' : background)}
        >
            <Icon icon={icon} size={20} color={foreground} />
            {count > 0 && (
                <Text variant="label" color={foreground} isTabular>
                    {count}
                </Text>
            )}
        </Touchable>
    );
}
