import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema, MAX_HORSE_NAME_LENGTH } from '@/account/schemas';
import { Sheet, SubmitFooter, TextField } from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { i18n } from '@/locale';

import type { FixSheetProps } from './move-session-sheet';

const renameSchema = z.object({
    name: createNameSchema(i18n.t('sync:fixes.nameRequired'), MAX_HORSE_NAME_LENGTH),
});

export function RenameSheet({
    context,
    entry,
    name,
    ...sheetProps
}: FixSheetProps & { name: string }): ReactElement {
    const { t } = useTranslation(['sync', 'common']);
    const form = useForm({ resolver: zodResolver(renameSchema), values: { name } });
    const submission = useFormSubmission(form, (changes) => {
        context.actions.updateHorse(entry.recordId, changes);
        sheetProps.onClose();
    });

    return (
        <Sheet title={t('fixes.rename')} {...sheetProps}>
            <TextField
                control={form.control}
                name="name"
                label={t('fixes.name')}
                autoCapitalize="words"
                onSubmitEditing={submission.submit}
            />
            <SubmitFooter label={t('common:actions.save')} submission={submission} />
        </Sheet>
    );
}
