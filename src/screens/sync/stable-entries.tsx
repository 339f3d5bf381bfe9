import partition from 'lodash/partition';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingCloud, Row, RowGroup, SectionHeading } from '@/components';
import { useAccountMemberships } from '@/hooks/use-account';
import { useOutboxEntries, useStableContexts } from '@/hooks/use-outbox-entries';
import { useToday } from '@/hooks/use-today';
import { findPrerequisite } from '@/sync/dependencies';
import type { StableContext } from '@/sync/stable-context';

import { BlockedEntryCard } from './blocked-entry-card';
import { describeEntry } from './describe-entry';

/** One stable's outbox: first the entries that need the user, then those that only need signal. */
export function StableEntries({ context }: { context: StableContext }): ReactElement {
    const { t } = useTranslation('sync');
    const { repository, stableId } = context;
    const entries = useOutboxEntries(context);
    const horses = useSyncExternalStore(repository.subscribe, () => repository.list('horses'));
    const today = useToday();
    const membership = useAccountMemberships().find((item) => item.stableId === stableId);
    const isOnlyStable = useStableContexts().length === 1 && membership !== undefined;
    const subtitle = isOnlyStable
        ? undefined
        : (membership?.stableName ?? t('sections.leftStable'));

    const [blockedEntries, pendingEntries] = partition(
        entries,
        (entry) => entry.refusal ?? findPrerequisite(repository, entry)?.refusal,
    );

    return (
        <>
            {blockedEntries.length > 0 && (
                <SectionHeading title={t('sections.refused')} subtitle={subtitle} />
            )}
            {blockedEntries.map((entry) => (
                <BlockedEntryCard
                    key={entry.recordId}
                    context={context}
                    entry={entry}
                    horses={horses}
                />
            ))}
            {pendingEntries.length > 0 && (
                <>
                    <SectionHeading title={t('sections.pending')} subtitle={subtitle} />
                    <RowGroup>
                        {pendingEntries.map((entry) => {
                            const { name, change } = describeEntry(repository, entry, today);
                            return (
                                <Row
                                    key={entry.recordId}
                                    title={name}
                                    subtitle={change}
                                    right={<PendingCloud state="pending" />}
                                />
                            );
                        })}
                    </RowGroup>
                </>
            )}
        </>
    );
}
