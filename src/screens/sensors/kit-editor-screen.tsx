import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema } from '@/account/schemas';
import type { SensorSet } from '@/api/types';
import { EditorScreen, SubmitFooter, TextField, useUnsavedChangesGuard } from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useSensorSets } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { MissingRecord } from '@/screens/shared/missing-record';

import { DeleteButton } from './delete-button';

function KitForm({ kit }: { kit: SensorSet }): ReactElement {
    const { t } = useTranslation(['sensors', 'common']);
    const actions = useStableActions();
    const takenNames = useSensorSets()
        .filter(({ id }) => id !== kit.id)
        .map(({ name }) => name.toLowerCase());
    const nameSchema = createNameSchema(t('editor.nameRequired')).refine(
        (name) => !takenNames.includes(name.toLowerCase()),
        t('kitEditor.nameTaken'),
    );
    const form = useForm({
        resolver: zodResolver(z.object({ name: nameSchema })),
        defaultValues: { name: kit.name },
    });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
    const submission = useFormSubmission(form, (values) => {
        actions.updateSensorSet(kit.id, values);
        leaveScreen();
    });

    return (
        <EditorScreen
            title={t('kitEditor.title')}
            footer={<SubmitFooter label={t('common:actions.save')} submission={submission} />}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('editor.name')}
                returnKeyType="done"
                onSubmitEditing={submission.submit}
            />
            <DeleteButton
                label={t('kitEditor.delete')}
                title={t('kitEditor.deleteTitle', { name: kit.name })}
                message={t('kitEditor.deleteMessage')}
                confirmLabel={t('common:actions.delete')}
                onDelete={() => {
                    actions.deleteSensorSet(kit.id);
                    leaveScreen();
                }}
            />
        </EditorScreen>
    );
}

export function KitEditorScreen(): ReactElement {
    const { t } = useTranslation('sensors');
    const { kitId } = useLocalSearchParams<{ kitId?: string }>();
    // Read once, so that the form stays while it closes after a deletion.
    const [kit] = useState(useSensorSets().find(({ id }) => id === kitId));

    return kit ? (
        <KitForm kit={kit} />
    ) : (
        <MissingRecord
            title={t('kitEditor.missingTitle')}
            message={t('kitEditor.missingMessage')}
        />
    );
}
