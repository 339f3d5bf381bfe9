import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, EditorScreen, Row, RowGroup, SubmitFooter, TextField } from '@/components';
import { useAccount, useAccountStatus } from '@/hooks/use-account';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { getOptions } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';

import { AccountMenu } from './account-menu';
import { LeftStableNotice } from './left-stable-notice';
import { openHome } from './open-home';
import { getDefaultSetupValues, setupSchema } from './setup-form';

export function SetupScreen(): ReactElement {
    const { t } = useTranslation('setup');
    const { clock, random } = useServices();
    const account = useAccount();
    const hasStable = useAccountStatus() === 'ready';
    // The ids outlive a failed attempt, so that a retry cannot create a second stable.
    const [ids] = useState(() => ({ stable: random.createId(), track: random.createId() }));
    const form = useForm({
        resolver: zodResolver(setupSchema),
        defaultValues: getDefaultSetupValues(clock.getUtcOffsetMinutes(clock.getWallTimeMs())),
    });
    const units = useWatch({ control: form.control, name: 'units' });
    const submission = useFormSubmission(form, async ({ defaultTrack, ...stable }) => {
        await account.createStable({
            ...stable,
            id: ids.stable,
            defaultTrack: { ...defaultTrack, id: ids.track },
        });
        openHome();
    });

    return (
        <EditorScreen
            title={t('title')}
            subtitle={t('subtitle')}
            navigation={hasStable ? 'close' : 'none'}
            right={!hasStable && <AccountMenu />}
            gap={4}
            footer={<SubmitFooter label={t('submit')} submission={submission} />}
        >
            {!hasStable && <LeftStableNotice />}
            <RowGroup>
                <Row
                    icon={MailOpen}
                    iconColor="chartPrimary"
                    title={t('invite.title')}
                    subtitle={t('invite.subtitle')}
                    onPress={() => router.push('/join')}
                />
            </RowGroup>
            <TextField
                control={form.control}
                name="name"
                label={t('name')}
                autoCapitalize="words"
            />
            <ChoiceField
                control={form.control}
                name="country"
                label={t('country')}
                options={getOptions('country')}
            />
            <ChoiceField
                control={form.control}
                name="units"
                variant="segmented"
                label={t('units')}
                hint={t(`unitsHint.${units}`)}
                options={getOptions('unitSystem')}
            />
            <TextField control={form.control} name="defaultTrack.name" label={t('trackName')} />
            <ChoiceField
                control={form.control}
                name="defaultTrack.surface"
                label={t('surface')}
                options={getOptions('surface')}
            />
        </EditorScreen>
    );
}
