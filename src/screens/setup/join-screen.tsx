import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { codeSchema } from '@/account/schemas';
import { Button, CODE_INPUT_PROPS, EditorScreen, SubmitFooter, TextField } from '@/components';
import { useAccount, useAccountStatus } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';

import { AccountMenu } from './account-menu';
import { openHome } from './open-home';

const joinSchema = z.object({ code: codeSchema });

export function JoinScreen(): ReactElement {
    const { t } = useTranslation('setup');
    const params = useLocalSearchParams<{ code?: string }>();
    const account = useAccount();
    const hasStable = useAccountStatus() === 'ready';
    const form = useForm({
        resolver: zodResolver(joinSchema),
        defaultValues: { code: params.code ?? '' },
    });
    const submission = useFormSubmission(form, async ({ code }) => {
        await account.redeemInvite(code);
        openHome();
    });

    return (
        <EditorScreen
            title={t('join.title')}
            subtitle={t('join.subtitle')}
            navigation={hasStable ? 'close' : 'none'}
            right={!hasStable && <AccountMenu />}
            footer={<SubmitFooter label={t('join.submit')} submission={submission} />}
        >
            <TextField
                control={form.control}
                name="code"
                label={t('join.code')}
                hint={t('join.codeHint')}
                {...CODE_INPUT_PROPS}
                returnKeyType="go"
                onSubmitEditing={submission.submit}
            />
            {!hasStable && (
                <Button
                    variant="plain"
                    size="small"
                    label={t('join.setUpInstead')}
                    onPress={() => router.dismissTo('/setup')}
                />
            )}
        </EditorScreen>
    );
}
