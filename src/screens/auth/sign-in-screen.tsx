import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema, passwordSchema } from '@/account/schemas';
import {
    Button,
    EMAIL_INPUT_PROPS,
    NEXT_FIELD_PROPS,
    Notice,
    Screen,
    SubmitFooter,
    TextField,
    VStack,
} from '@/components';
import { useAccount, useUser } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

import { BrandHeader, BrandHero } from './brand-hero';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactElement {
    const { t } = useTranslation('auth');
    const account = useAccount();
    // The user stays known after a 401, but not after signing out.
    const [expiredUser] = useState(useUser());
    const form = useForm({
        resolver: zodResolver(signInSchema),
        defaultValues: { email: expiredUser?.email ?? '', password: '' },
    });
    const submission = useFormSubmission(form, account.signIn);

    function openPasswordReset(): void {
        router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
    }

    return (
        <Screen header={<BrandHeader />} gap={4}>
            <BrandHero />
            {expiredUser !== null && (
                <Notice title={t('signIn.expiredTitle')} message={t('signIn.expiredMessage')} />
            )}
            <TextField
                control={form.control}
                name="email"
                label={t('fields.email')}
                {...EMAIL_INPUT_PROPS}
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => form.setFocus('password')}
            />
            <TextField
                control={form.control}
                name="password"
                label={t('fields.password')}
                isPassword
                autoComplete="current-password"
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            <VStack gap={2}>
                <SubmitFooter label={t('signIn.submit')} submission={submission} />
                <Button
                    variant="secondary"
                    label={t('signIn.signUp')}
                    onPress={() => router.push('/sign-up')}
                />
                <Button
                    variant="plain"
                    size="small"
                    label={t('signIn.forgotPassword')}
                    onPress={openPasswordReset}
                />
            </VStack>
        </Screen>
    );
}
