import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, SelectSheet } from '@/components';
import type { OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

import { runAction } from '../run-action';

export interface FixSheetProps {
    context: StableContext;
    entry: OutboxEntry;
    isOpen: boolean;
    onClose(): void;
}

export function MoveSessionSheet({ context, entry, ...sheetProps }: FixSheetProps): ReactElement {
    const { t } = useTranslation('sync');
    const { repository, actions } = context;
    const horses = useSyncExternalStore(repository.subscribe, () => repository.list('horses'));
    const currentHorseId = repository.get('sessions', entry.recordId)?.horseId;
    const options = horses
        .filter(({ id, archived }) => id !== currentHorseId && !archived)
        .map(({ id, name, colour }) => ({
            value: id,
            label: name,
            left: <Avatar name={name} colour={colour} size={36} />,
        }));

    return (
        <SelectSheet
            title={t('fixes.move')}
            emptyMessage={t('fixes.noHorses')}
            options={options}
            value={null}
            onChange={(horseId) =>
                runAction(() => actions.updateSession(entry.recordId, { horseId }))
            }
            {...sheetProps}
        />
    );
}
