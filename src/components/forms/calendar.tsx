import dayjs from 'dayjs';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatFullDate, ISO_DATE_FORMAT } from '@/locale';

import { IconButton } from '../buttons/icon-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

const DAYS_PER_WEEK = 7;
/** Enough for any month; constant so that the sheet keeps its height. */
const WEEK_COUNT = 6;

const styles = StyleSheet.create((theme) => ({
    cell: (isSelected: boolean) => ({
        flex: 1,
        height: theme.size.target,
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        backgroundColor: isSelected ? theme.colors.text : 'transparent',
    }),
}));

/** All dates are `YYYY-MM-DD`. */
export interface CalendarProps {
    value: string;
    onChange: (date: string) => void;
    minDate?: string;
    maxDate?: string;
}

export function Calendar({ value, onChange, minDate, maxDate }: CalendarProps): ReactElement {
    const { t } = useTranslation();
    const [month, setMonth] = useState(() => dayjs(value).startOf('month'));
    const firstMonday = month.subtract((month.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK, 'day');
    const weeks = chunk(
        times(WEEK_COUNT * DAYS_PER_WEEK, (index) => firstMonday.add(index, 'day')),
        DAYS_PER_WEEK,
    );

    function renderDay(day: dayjs.Dayjs): ReactElement {
        const date = day.format(ISO_DATE_FORMAT);
        if (!day.isSame(month, 'month')) return <View key={date} style={styles.cell(false)} />;
        const isSelected = date === value;
        return (
            <Touchable
                key={date}
                role="radio"
                aria-checked={isSelected}
                aria-label={formatFullDate(date)}
                haptic="selection"
                isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
                onPress={() => onChange(date)}
                style={styles.cell(isSelected)}
            >
                <Text
                    variant="bodyStrong"
                    color={isSelected ? 'background' : 'text'}
                    align="center"
                    isTabular
                >
                    {day.date()}
                </Text>
            </Touchable>
        );
    }

    return (
        <VStack>
            <HStack justify="space-between">
                <IconButton
                    icon={ChevronLeft}
                    label={t('forms.previousMonth')}
                    isDisabled={minDate !== undefined && !month.isAfter(minDate, 'month')}
                    onPress={() => setMonth(month.subtract(1, 'month'))}
                />
                <Text variant="bodyStrong">{month.format('MMMM YYYY')}</Text>
                <IconButton
                    icon={ChevronRight}
                    label={t('forms.nextMonth')}
                    isDisabled={maxDate !== undefined && !month.isBefore(maxDate, 'month')}
                    onPress={() => setMonth(month.add(1, 'month'))}
                />
            </HStack>
            <HStack aria-hidden>
                {weeks[0].map((day) => (
                    <View key={day.day()} style={styles.cell(false)}>
                        <Text variant="caption" color="textMuted" align="center">
                            {day.format('dd')}
                        </Text>
                    </View>
                ))}
            </HStack>
            {weeks.map((week) => (
                <HStack key={week[0].valueOf()}>{week.map(renderDay)}</HStack>
            ))}
        </VStack>
    );
}
