import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';

import {
    displayNameSchema,
    emailSchema,
    MIN_PASSWORD_LENGTH,
    newPasswordSchema,
} from '@/account/schemas';
import {
    AccentHeader,
    ChoiceField,
    EMAIL_INPUT_PROPS,
    NEXT_FIELD_PROPS,
    Screen,
    SubmitFooter,
    TextField,
    VStack,
} from '@/components';
import { useAccount } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

const PURPOSES = ['trainer', 'invited'] as const;

const signUpSchema = z.object({
    purpose: z.enum(PURPOSES),
    displayName: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
});

const styles = StyleSheet.create((theme) => ({ purpose: { paddingTop: theme.space(3) } }));

export function SignUpScreen(): ReactElement {
    const { t } = useTranslation('auth');
    const account = useAccount();
    const form = useForm({
        resolver: zodResolver(signUpSchema),
        defaultValues: { purpose: 'trainer' as const, displayName: '', email: '', password: '' },
    });
    const submission = useFormSubmission(form, async ({ purpose, ...body }) => {
        await account.signUp(body);
        if (purpose === 'invited') {
            router.replace('/join');
        }
    });

    return (
        <Screen
            header={
                <AccentHeader isLarge title={t('signUp.title')} subtitle={t('signUp.subtitle')} />
            }
            gap={4}
            footer={<SubmitFooter label={t('signUp.submit')} submission={submission} />}
        >
            <VStack style={styles.purpose}>
                <ChoiceField
                    control={form.control}
                    name="purpose"
                    variant="segmented"
                    label={t('signUp.purpose')}
                    options={PURPOSES.map((value) => ({
                        value,
                        label: t(`signUp.purposes.${value}`),
                    }))}
                />
            </VStack>
            <TextField
                control={form.control}
                name="displayName"
                label={t('fields.displayName')}
                autoCapitalize="words"
                autoComplete="name"
                {...NEXT_FIELD_PROPS}
                onSubmitEditing={() => form.setFocus('email')}
            />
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
                hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
                isPassword
                autoComplete="new-password"
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
        </Screen>
    );
}
