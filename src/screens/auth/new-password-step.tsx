import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { codeSchema, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/account/schemas';
import { getErrorMessage } from '@/api/error-messages';
import {
    Button,
    CODE_INPUT_PROPS,
    EditorScreen,
    NEXT_FIELD_PROPS,
    showToast,
    SubmitFooter,
    TextField,
} from '@/components';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

const confirmationSchema = z.object({ code: codeSchema, password: newPasswordSchema });

interface NewPasswordStepProps {
    email: string;
    onBack(): void;
}

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps): ReactElement {
    const { t } = useTranslation('auth');
    const account = useAccount();
    const form = useForm({
        resolver: zodResolver(confirmationSchema),
        defaultValues: { code: '', password: '' },
    });
    const submission = useFormSubmission(form, (values) =>
        account.confirmPasswordReset({ ...values, email }),
    );
    const resend = useMutation({
        mutationFn: () => account.requestPasswordReset(email),
        onSuccess: () => showToast(t('reset.resent')),
        onError: (error) => showToast(getErrorMessage(error)),
    });

    return (
        <EditorScreen
            navigation="back"
            onBack={onBack}
            title={t('reset.confirmTitle')}
            subtitle={t('reset.confirmSubtitle', { email })}
            footer={<SubmitFooter label={t('reset.confirm')} submission={submission} />}
        >
            <TextField
                control={form.control}
                name="code"
                label={t('fields.resetCode')}
                {...CODE_INPUT_PROPS}
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <TextField
                control={form.control}
                name="password"
                label={t('fields.newPassword')}
                hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
                isPassword
                autoComplete="new-password"
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            <Button
                variant="plain"
                size="small"
                label={t('reset.resend')}
                isLoading={resend.isPending}
                onPress={() => resend.mutate()}
            />
        </EditorScreen>
    );
}
