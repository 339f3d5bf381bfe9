import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema } from '@/account/schemas';
import type { Stable } from '@/api/types';
import {
    ChoiceField,
    LoadingState,
    Screen,
    SubmitFooter,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useStable } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { getOptions, i18n } from '@/locale';

const stableSchema = z.object({
    name: createNameSchema(i18n.t('settings:stable.nameRequired')),
    country: z.custom<Stable['country']>(),
    units: z.custom<Stable['units']>(),
});

function StableForm({ stable }: { stable: Stable }): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const { updateStable } = useStableActions();
    const form = useForm({
        resolver: zodResolver(stableSchema),
        defaultValues: { name: stable.name, country: stable.country, units: stable.units },
    });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
    const submission = useFormSubmission(form, (values) => {
        updateStable(values);
        leaveScreen();
    });

    return (
        <Screen
            title={t('rows.stable')}
            gap={5}
            footer={<SubmitFooter label={t('common:actions.save')} submission={submission} />}
        >
            <TextField
                control={form.control}
                name="name"
                label={t('stable.name')}
                autoCapitalize="words"
            />
            <ChoiceField
                control={form.control}
                name="country"
                label={t('stable.country')}
                hint={t('stable.countryHint')}
                options={getOptions('country')}
            />
            <ChoiceField
                control={form.control}
                name="units"
                variant="segmented"
                label={t('stable.units')}
                hint={t('stable.unitsHint')}
                options={getOptions('unitSystem')}
            />
        </Screen>
    );
}

export function StableScreen(): ReactElement {
    const { t } = useTranslation('settings');
    const stable = useStable();
    if (stable === null) {
        return (
            <Screen title={t('rows.stable')}>
                <LoadingState />
            </Screen>
        );
    }
    return <StableForm stable={stable} />;
}
