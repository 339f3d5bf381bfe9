import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-today';
import { formatDay } from '@/locale';

import { RowList } from '../layout/row';
import { Sheet } from '../overlays/sheet';
import { Calendar, type CalendarProps } from './calendar';
import { ValueRow } from './select';

export interface DateRowProps extends CalendarProps {
    label: string;
    error?: string;
}

export function DateRow({ label, error, onChange, ...calendarProps }: DateRowProps): ReactElement {
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    function selectDate(date: string): void {
        setIsOpen(false);
        onChange(date);
    }

    return (
        <>
            <ValueRow
                label={label}
                error={error}
                valueText={formatDay(calendarProps.value, today)}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <Calendar onChange={selectDate} {...calendarProps} />
            </Sheet>
        </>
    );
}

interface DateRange {
    from: string;
    to: string;
}

export interface DateRangeRowsProps extends Pick<DateRowProps, 'minDate' | 'maxDate' | 'error'> {
    value: DateRange;
    onChange: (range: DateRange) => void;
}

/** Two date rows that keep `from` on or before `to`. */
export function DateRangeRows({
    value,
    onChange,
    minDate,
    maxDate,
    error,
}: DateRangeRowsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <RowList>
            <DateRow
                label={t('forms.from')}
                value={value.from}
                minDate={minDate}
                maxDate={value.to}
                onChange={(from) => onChange({ ...value, from })}
            />
            <DateRow
                label={t('forms.to')}
                value={value.to}
                minDate={value.from}
                maxDate={maxDate}
                error={error}
                onChange={(to) => onChange({ ...value, to })}
            />
        </RowList>
    );
}
