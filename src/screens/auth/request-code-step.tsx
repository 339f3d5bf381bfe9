import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '@/account/schemas';
import { EditorScreen, EMAIL_INPUT_PROPS, SubmitFooter, TextField } from '@/components';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

const requestSchema = z.object({ email: emailSchema });

interface RequestCodeStepProps {
    initialEmail: string;
    onCodeSent(email: string): void;
}

export function RequestCodeStep({ initialEmail, onCodeSent }: RequestCodeStepProps): ReactElement {
    const { t } = useTranslation('auth');
    const account = useAccount();
    const form = useForm({
        resolver: zodResolver(requestSchema),
        defaultValues: { email: initialEmail },
    });
    const submission = useFormSubmission(form, async ({ email }) => {
        await account.requestPasswordReset(email);
        onCodeSent(email);
    });

    return (
        <EditorScreen
            navigation="back"
            title={t('reset.title')}
            subtitle={t('reset.subtitle')}
            footer={<SubmitFooter label={t('reset.send')} submission={submission} />}
        >
            <TextField
                control={form.control}
                name="email"
                label={t('fields.email')}
                {...EMAIL_INPUT_PROPS}
                returnKeyType="send"
                onSubmitEditing={submission.submit}
            />
        </EditorScreen>
    );
}
