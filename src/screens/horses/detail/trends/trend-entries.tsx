import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import { describeWork, joinFacts } from '@/locale';

import { createFigureFormat } from '../figure-format';
import { RowFigure } from '../figure-parts';
import type { TrendEntry, TrendQuery } from './build-trend';
import { formatEntryDate } from './trend-card';

const PAGE_SIZE = 10;

function EntryRow({ entry, query }: { entry: TrendEntry; query: TrendQuery }): ReactElement {
    const format = useFormat();
    const { date, value, caveat, session } = entry;
    const track = useTrack(session?.trackId);
    const measurement = createFigureFormat(query.metric, format).measureValue(value);
    return (
        <Row
            title={formatEntryDate(date, query)}
            subtitle={session ? joinFacts(describeWork(session, format), track?.name) : undefined}
            right={<RowFigure value={measurement.value} caveat={caveat} />}
            onPress={session ? () => router.push(`/sessions/${session.id}`) : undefined}
        />
    );
}

interface TrendEntriesProps {
    /** Oldest first. */
    entries: TrendEntry[];
    query: TrendQuery;
}

export function TrendEntries({ entries, query }: TrendEntriesProps): ReactElement {
    const { t } = useTranslation('history');
    const [rowCount, setRowCount] = useState(PAGE_SIZE);
    return (
        <>
            <RowGroup>
                {entries
                    .slice(-rowCount)
                    .reverse()
                    .map((entry) => (
                        <EntryRow
                            key={entry.session?.id ?? entry.date}
                            entry={entry}
                            query={query}
                        />
                    ))}
            </RowGroup>
            {entries.length > rowCount && (
                <Button
                    variant="secondary"
                    label={t('trends.showMore')}
                    onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
            )}
        </>
    );
}
