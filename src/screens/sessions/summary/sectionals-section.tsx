import clamp from 'lodash/clamp';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '@/api/types';
import { Card, HStack, Icon, SectionHeading, Text, Touchable, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/locale';
import { selectSectionals } from '@/metrics/sectionals';
import type { Sectional } from '@/metrics/types';
import { useServices } from '@/runtime/runtime-provider';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { groupSectionals, type SectionalGroup } from './sectional-groups';
import { TimeColumnHeadings, TimeRow } from './time-rows';

const WEATHER_SOURCE_URL = 'https://open-meteo.com/';
/** Bar length is the speed ratio to this power, which makes tenths of a second visible. */
const BAR_EXPONENT = 4;
const MIN_BAR_SHARE = 0.08;

const styles = StyleSheet.create((theme) => ({
    control: { minHeight: theme.size.target, justifyContent: 'center' },
    attribution: { textDecorationLine: 'underline' },
}));

interface GroupRowsProps {
    group: SectionalGroup;
    fastestS: number;
    isAdjusted: boolean;
}

function GroupRows({
    group: { sectionals, isCollapsible },
    fastestS,
    isAdjusted,
}: GroupRowsProps): ReactElement {
    const { t } = useTranslation('summary');
    const { formatDistance, sectionalLengthM } = useFormat();
    const [isExpanded, setIsExpanded] = useState(false);
    const getBarShare = ({ rawS }: Sectional): number =>
        clamp((fastestS / rawS) ** BAR_EXPONENT, MIN_BAR_SHARE, 1);
    const span = t('times.range', {
        from: formatDistance(sectionals[0].distanceM - sectionalLengthM),
        to: formatDistance(sectionals[sectionals.length - 1].distanceM),
    });
    return (
        <>
            {isCollapsible && (
                <Touchable
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.control}
                >
                    <HStack gap={2} justify="space-between">
                        <Text variant="detail" color="textMuted">
                            {joinFacts(t('times.collapsed', { count: sectionals.length }), span)}
                        </Text>
                        <Icon
                            icon={isExpanded ? ChevronUp : ChevronDown}
                            size={18}
                            color="textMuted"
                        />
                    </HStack>
                </Touchable>
            )}
            {(isExpanded || !isCollapsible) && (
                <VStack role="list" aria-label={t('times.sectionals')}>
                    {sectionals.map((sectional) => (
                        <TimeRow
                            key={sectional.index}
                            label={formatDistance(sectional.distanceM)}
                            time={sectional}
                            isAdjusted={isAdjusted}
                            barShare={getBarShare(sectional)}
                        />
                    ))}
                </VStack>
            )}
        </>
    );
}

function WeatherNote({
    session,
    isAdjusted,
}: {
    session: Session;
    isAdjusted: boolean;
}): ReactElement {
    const { t } = useTranslation('summary');
    const { lifecycle } = useServices();
    return (
        <>
            {!isAdjusted && (
                <Text variant="caption" color="textMuted">
                    {t(
                        session.weatherStatus === 'unavailable'
                            ? 'times.weatherUnavailable'
                            : 'times.weatherPending',
                    )}
                </Text>
            )}
            {session.weather && (
                <Touchable
                    role="link"
                    style={styles.control}
                    onPress={() => void lifecycle.openUrl(WEATHER_SOURCE_URL)}
                >
                    <Text variant="caption" color="textMuted" style={styles.attribution}>
                        {t('times.attribution')}
                    </Text>
                </Touchable>
            )}
        </>
    );
}

interface SectionalsSectionProps {
    session: Session;
    trace: SessionTrace;
    isAdjusted: boolean;
}

export function SectionalsSection({
    session,
    trace,
    isAdjusted,
}: SectionalsSectionProps): ReactElement | null {
    const { t } = useTranslation('summary');
    const format = useFormat();
    const sectionals = selectSectionals(trace.breakdown, format.units);
    if (sectionals.length === 0) return null;
    const fastestS = Math.min(...sectionals.map((sectional) => sectional.rawS));
    const wind = session.weather && (
        <HStack gap={1.5}>
            <Icon icon={Wind} size={16} color="textMuted" label={t('times.wind')} />
            <Text variant="detail" color="textMuted">
                {format.formatWind(session.weather.windMs, session.weather.windDeg)}
            </Text>
        </HStack>
    );
    return (
        <>
            <SectionHeading title={t('times.sectionals')} right={wind} />
            <Card gap={2}>
                <VStack>
                    <TimeColumnHeadings isAdjusted={isAdjusted} />
                    {groupSectionals(sectionals, trace.fastestEffort).map((group) => (
                        <GroupRows
                            key={group.sectionals[0].index}
                            group={group}
                            fastestS={fastestS}
                            isAdjusted={isAdjusted}
                        />
                    ))}
                </VStack>
                {sectionals.some((sectional) => sectional.isEstimated) && (
                    <Text variant="caption" color="textMuted">
                        {t('times.estimated')}
                    </Text>
                )}
                <WeatherNote session={session} isAdjusted={isAdjusted} />
            </Card>
        </>
    );
}
