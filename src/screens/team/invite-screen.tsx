import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import {
    ChoiceField,
    EditorScreen,
    EMAIL_INPUT_PROPS,
    MultiSelectField,
    RowGroup,
    showToast,
    SubmitFooter,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useHorses } from '@/hooks/use-records';
import { i18n } from '@/locale';

import { INVITE_ROLES, inviteSchema } from './invite-schema';
import { OfflineNotice } from './offline-notice';
import { useInviteMembers } from './use-team-mutations';

/** Returns `null` unless `error` refuses one of `emails`, which the server names `emails.<index>`. */
function describeRefusedEmail(error: unknown, emails: string[]): string | null {
    if (!(error instanceof ApiError)) return null;
    const email = emails.find((_, index) =>
        error.fieldErrors.some(({ field }) => field === `emails.${index}`),
    );
    if (email === undefined) return null;
    return error.code === 'already_member'
        ? i18n.t('team:form.alreadyMember', { email })
        : i18n.t('team:form.emailInvalid', { email });
}

export function InviteScreen(): ReactElement {
    const { t } = useTranslation(['team', 'common']);
    const horses = useHorses().filter(({ archived }) => !archived);
    const invitation = useInviteMembers();
    const form = useForm({
        resolver: zodResolver(inviteSchema),
        defaultValues: { role: 'jockey' as const, emails: '', horseIds: [] },
    });
    const role = useWatch({ control: form.control, name: 'role' });
    const leaveScreen = useUnsavedChangesGuard(Boolean(form.formState.dirtyFields.emails));

    const submission = useFormSubmission(form, async (values) => {
        try {
            await invitation.mutateAsync(values);
        } catch (error) {
            const message = describeRefusedEmail(error, values.emails);
            if (message === null) throw error;
            form.setError('emails', { message });
            return;
        }
        showToast(t('form.sent', { count: values.emails.length }));
        leaveScreen();
    });

    return (
        <EditorScreen
            title={t('invite')}
            footer={<SubmitFooter label={t('form.submit')} submission={submission} />}
        >
            <OfflineNotice />
            <ChoiceField
                control={form.control}
                name="role"
                variant="segmented"
                label={t('form.role')}
                hint={t(`form.roleHints.${role}`)}
                options={INVITE_ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
            />
            <TextField
                control={form.control}
                name="emails"
                label={t('form.emails')}
                hint={t('form.emailsHint')}
                multiline
                {...EMAIL_INPUT_PROPS}
            />
            {horses.length > 0 && (
                <RowGroup>
                    <MultiSelectField
                        control={form.control}
                        name="horseIds"
                        label={t('form.horses')}
                        options={horses.map(({ id, name }) => ({ value: id, label: name }))}
                    />
                </RowGroup>
            )}
        </EditorScreen>
    );
}
