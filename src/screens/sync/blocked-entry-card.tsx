import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { getErrorCodeMessage } from '@/api/error-messages';
import type { Horse } from '@/api/types';
import { Button, Card, CardHeading, HStack, Notice } from '@/components';
import { useToday } from '@/hooks/use-today';
import { findPrerequisite } from '@/sync/dependencies';
import { isPendingRecording, type OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

import { describeEntry } from './describe-entry';
import { MoveSessionSheet } from './move-session-sheet';
import { RenameSheet } from './rename-sheet';
import { type FixSheet, useEntryFixes } from './use-entry-fixes';

const styles = StyleSheet.create({ otherFix: { flexGrow: 1 } });

interface BlockedEntryCardProps {
    context: StableContext;
    /** Is refused, or waits for an entry that is. */
    entry: OutboxEntry;
    horses: Horse[];
}

export function BlockedEntryCard({ context, entry, horses }: BlockedEntryCardProps): ReactElement {
    const { t } = useTranslation('sync');
    const { repository } = context;
    const today = useToday();
    const [openSheet, setOpenSheet] = useState<FixSheet | null>(null);
    const description = describeEntry(repository, entry, today);
    const { mainFix, otherFixes } = useEntryFixes(context, entry, description, setOpenSheet);
    const sheetProps = { context, entry, onClose: () => setOpenSheet(null) };

    const prerequisite = findPrerequisite(repository, entry);
    const reason =
        entry.refusal === null && prerequisite !== null
            ? t('changes.blocked', { name: describeEntry(repository, prerequisite, today).name })
            : getErrorCodeMessage(entry.refusal?.code ?? null);

    return (
        <Card>
            <CardHeading title={description.name} subtitle={description.change} />
            <Notice
                isInset
                tone={entry.refusal === null ? 'warning' : 'danger'}
                message={
                    isPendingRecording(entry) ? t('changes.recordingKept', { reason }) : reason
                }
            />
            {mainFix && <Button size="small" {...mainFix} />}
            {otherFixes.length > 0 && (
                <HStack gap={2} isWrapping>
                    {otherFixes.map((fix) => (
                        <Button
                            key={fix.label}
                            size="small"
                            variant="raised"
                            style={styles.otherFix}
                            {...fix}
                        />
                    ))}
                </HStack>
            )}
            <MoveSessionSheet horses={horses} isOpen={openSheet === 'move'} {...sheetProps} />
            <RenameSheet isOpen={openSheet === 'rename'} name={description.name} {...sheetProps} />
        </Card>
    );
}
