import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Schemas } from '@/api/types';
import { Badge, Card, HStack, Notice, ProgressBar, Text, VStack } from '@/components';

import { getPlanInForce } from './plan-in-force';

interface CurrentPlanProps {
    entitlement: Schemas['Entitlement'];
    /** The horses that count towards the limit. */
    horses: Horse[];
}

export function CurrentPlan({ entitlement, horses }: CurrentPlanProps): ReactElement {
    const { t } = useTranslation('plans');
    const { planStatus, horseLimit } = entitlement;
    const usage = t('usage', { count: horses.length, horseLimit });
    const readOnlyCount = horses.filter(({ isReadOnly }) => isReadOnly).length;

    return (
        <Card>
            <HStack justify="space-between">
                <VStack>
                    <Text variant="detail" color="textMuted">
                        {t('current')}
                    </Text>
                    <Text variant="heading">{t(`names.${getPlanInForce(entitlement)}`)}</Text>
                </VStack>
                {planStatus !== 'active' && (
                    <Badge tone="warning" label={t(`status.${planStatus}`)} />
                )}
            </HStack>
            <ProgressBar progress={Math.min(1, horses.length / horseLimit)} label={usage} />
            <Text variant="bodyStrong">{usage}</Text>
            {horses.length === horseLimit && (
                <Text variant="detail" color="textMuted">
                    {t('atLimit')}
                </Text>
            )}
            {planStatus !== 'active' && (
                <Notice isInset tone="warning" message={t(`statusMessages.${planStatus}`)} />
            )}
            {readOnlyCount > 0 && (
                <Notice
                    isInset
                    tone="info"
                    message={t('activeHorses.notice', { count: readOnlyCount })}
                    action={{
                        label: t('activeHorses.open'),
                        onPress: () => router.push('/settings/active-horses'),
                    }}
                />
            )}
        </Card>
    );
}
