import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { SelectSheet } from '@/components';
import { createHorseOption } from '@/screens/shared/horse-options';
import { trySave } from '@/screens/shared/try-save';
import type { OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

export interface FixSheetProps {
    context: StableContext;
    entry: OutboxEntry;
    isOpen: boolean;
    onClose(): void;
}

export function MoveSessionSheet({
    context,
    entry,
    horses,
    ...sheetProps
}: FixSheetProps & { horses: Horse[] }): ReactElement {
    const { t } = useTranslation('sync');
    const { repository, actions } = context;
    const currentHorseId = repository.get('sessions', entry.recordId)?.horseId;
    const options = horses
        .filter(({ id, archived }) => id !== currentHorseId && !archived)
        .filter(({ id }) => !repository.outbox.find('horses', id)?.refusal)
        .map(createHorseOption);

    return (
        <SelectSheet
            title={t('fixes.move')}
            emptyMessage={t('fixes.noHorses')}
            options={options}
            value={null}
            onChange={(horseId) =>
                trySave(() => actions.updateSession(entry.recordId, { horseId }))
            }
            {...sheetProps}
        />
    );
}
