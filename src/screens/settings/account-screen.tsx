import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameSchema } from '@/account/schemas';
import {
    Row,
    RowGroup,
    Screen,
    showToast,
    SubmitFooter,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useAccount, useUser } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

import { DeleteAccountRow } from './delete-account-row';

const accountSchema = z.object({ displayName: displayNameSchema });

export function AccountScreen(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const account = useAccount();
    const user = useUser();
    const form = useForm({
        resolver: zodResolver(accountSchema),
        defaultValues: { displayName: user?.displayName ?? '' },
    });
    const { isDirty } = form.formState;
    useUnsavedChangesGuard(isDirty && user !== null);
    const submission = useFormSubmission(form, async (values) => {
        await account.updateDisplayName(values.displayName);
        form.reset(values);
        showToast(t('account.saved'));
    });

    return (
        <Screen
            title={t('account.title')}
            gap={5}
            footer={
                isDirty && <SubmitFooter label={t('common:actions.save')} submission={submission} />
            }
        >
            <TextField
                control={form.control}
                name="displayName"
                label={t('account.name')}
                autoCapitalize="words"
                autoComplete="name"
            />
            <RowGroup>
                <Row title={t('account.email')} subtitle={user?.email} />
            </RowGroup>
            <DeleteAccountRow />
        </Screen>
    );
}
