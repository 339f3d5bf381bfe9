import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getErrorMessage } from '@/api/error-messages';
import { Button, Card, CardHeading, HStack, Icon, Notice, Text, VStack } from '@/components';
import { useIsOnline, useSyncNow, useSyncStatus } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { formatDay, formatTimeOfDay, toLocalDate } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';
import { useSyncSummary } from '@/screens/shared/use-sync-summary';
import { type ColorName, TONE_COLORS } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    iconCircle: (background: ColorName) => ({
        padding: theme.space(3.5),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[background],
    }),
}));

function useLastSyncedText(): string {
    const { t } = useTranslation('sync');
    const { clock } = useServices();
    const { lastSyncedAt } = useSyncStatus();
    const today = useToday();
    if (lastSyncedAt === null) {
        return t('neverSynced');
    }
    const utcOffsetMinutes = clock.getUtcOffsetMinutes(lastSyncedAt);
    return t('lastSynced', {
        day: formatDay(toLocalDate(lastSyncedAt, utcOffsetMinutes), today),
        time: formatTimeOfDay(lastSyncedAt, utcOffsetMinutes),
    });
}

export function StatusCard(): ReactElement {
    const { t } = useTranslation(['sync', 'common']);
    const { state, label, icon, tone } = useSyncSummary();
    const { failure } = useSyncStatus();
    const isOnline = useIsOnline();
    const lastSyncedText = useLastSyncedText();
    const manualSync = useMutation({ mutationFn: useSyncNow() });
    const { foreground, background } = TONE_COLORS[tone];
    const hasFailed = failure !== null && isOnline;

    return (
        <Card gap={4}>
            <HStack gap={3}>
                <View style={styles.iconCircle(background)}>
                    <Icon icon={icon} size={28} color={foreground} />
                </View>
                <VStack isFlexible>
                    <CardHeading title={label} subtitle={lastSyncedText} />
                </VStack>
            </HStack>
            {hasFailed && <Notice isInset tone="warning" message={getErrorMessage(failure)} />}
            {state !== 'refused' && (
                <Text variant="detail" color="textMuted">
                    {t('explanation')}
                </Text>
            )}
            {isOnline && (
                <Button
                    variant="raised"
                    size="small"
                    icon={RefreshCw}
                    label={hasFailed ? t('common:actions.retry') : t('syncNow')}
                    isLoading={manualSync.isPending}
                    onPress={() => manualSync.mutate()}
                />
            )}
        </Card>
    );
}
