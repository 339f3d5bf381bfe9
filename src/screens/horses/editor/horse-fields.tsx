import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH } from '@/account/schemas';
import { ChoiceField, RowGroup, SelectField, SwitchField, TextField } from '@/components';
import { getOptions } from '@/locale';

import { PeopleFields } from './people-fields';
import type { HorseEditor } from './use-horse-editor';

const EXAMPLE_AGE = 3;
const HEMISPHERES = ['southern', 'northern'] as const;

export function HorseFields({ editor }: { editor: HorseEditor }): ReactElement {
    const { t } = useTranslation('horses');
    const { control, currentYear } = editor;
    return (
        <>
            <TextField
                control={control}
                name="name"
                label={t('editor.name')}
                autoCapitalize="words"
                autoCorrect={false}
                returnKeyType="done"
            />
            <TextField
                control={control}
                name="foalYear"
                label={t('editor.foalYear')}
                placeholder={t('editor.foalYearPlaceholder', { year: currentYear - EXAMPLE_AGE })}
                inputMode="numeric"
            />
            <ChoiceField
                control={control}
                name="sex"
                label={t('editor.sex')}
                options={getOptions('sex')}
                isClearable
            />
            <ChoiceField
                control={control}
                name="colour"
                label={t('editor.colour')}
                options={getOptions('colour')}
                isClearable
            />
            <RowGroup>
                <SelectField
                    control={control}
                    name="foalingHemisphere"
                    label={t('editor.hemisphere')}
                    options={HEMISPHERES.map((value) => ({
                        value,
                        label: t(`editor.${value}`),
                        description: t(`editor.${value}Birthday`),
                    }))}
                />
                <SwitchField
                    control={control}
                    name="isResting"
                    title={t('editor.resting')}
                    subtitle={t('editor.restingDetail')}
                />
            </RowGroup>
            <PeopleFields control={control} />
            <TextField
                control={control}
                name="notes"
                label={t('editor.notes')}
                placeholder={t('editor.notesPlaceholder')}
                maxLength={MAX_NOTES_LENGTH}
                multiline
            />
        </>
    );
}
