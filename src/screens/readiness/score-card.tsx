import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { Card, HStack, Notice, Row, RowList, ScoreRing, Text, VStack } from '@/components';
import { formatDay, formatNumber } from '@/locale';
import type { HorseStatus } from '@/metrics/horse-status';
import type { FlaggedSession } from '@/metrics/readiness';

import { describeHrv, describeLoad, describeReadiness, describeRecovery } from './readiness-text';

const RING_SIZE = 120;

export function FlagNotice({ flag, today }: { flag: FlaggedSession; today: string }): ReactElement {
    const { t } = useTranslation(['readiness', 'common']);
    const finding = t(`flag.${flag.kind}`, {
        limb: flag.limb ? t(`common:limb.${flag.limb}`).toLowerCase() : t('flag.unknownLimb'),
        percent: formatNumber(flag.indexPercent),
    });
    return (
        <Notice
            tone="danger"
            icon={Stethoscope}
            title={t('flag.title', { day: formatDay(flag.localDate, today) })}
            message={`${finding} ${t('flag.advice')}`}
            action={{
                label: t('flag.open'),
                onPress: () => router.push(`/sessions/${flag.sessionId}`),
            }}
        />
    );
}

interface ScoreCardProps {
    horse: Horse;
    status: HorseStatus;
    today: string;
}

export function ScoreCard({ horse, status, today }: ScoreCardProps): ReactElement {
    const { t } = useTranslation('readiness');
    const { title, detail } = describeReadiness(status);
    return (
        <Card gap={2}>
            <HStack gap={5}>
                <ScoreRing score={status.score} label={t('title')} size={RING_SIZE} />
                <VStack isFlexible gap={0.5}>
                    <Text variant="label" color="textMuted">
                        {horse.name}
                    </Text>
                    <Text role="heading" variant="figure" isTabular={false}>
                        {title}
                    </Text>
                    <Text variant="detail" color="textMuted">
                        {detail}
                    </Text>
                </VStack>
            </HStack>
            <RowList>
                <Row title={t('component.hrv')} value={describeHrv(status.hrv)} />
                <Row title={t('component.load')} value={describeLoad(status, horse.isResting)} />
                <Row title={t('component.recovery')} value={describeRecovery(status, today)} />
            </RowList>
        </Card>
    );
}
