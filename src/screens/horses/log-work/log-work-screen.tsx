import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH } from '@/account/schemas';
import type { Horse, WorkType } from '@/api/types';
import {
    Button,
    Chips,
    DateField,
    EditorScreen,
    EmptyState,
    FieldFrame,
    goBack,
    MultiSelectField,
    RowGroup,
    Screen,
    SelectField,
    showToast,
    SubmitFooter,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useHorses } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { useToday } from '@/hooks/use-today';
import { formatNumber, getIntensityOptions, getOptions } from '@/locale';
import { addDays } from '@/metrics/dates';
import { useServices } from '@/runtime/runtime-provider';
import { canAddToHorse, createHorseOption } from '@/screens/shared/horse-options';

import {
    createSessionInput,
    minutesSchema,
    TYPICAL_WORK,
    workEntrySchema,
    type WorkEntryValues,
} from './work-entry';

const MAX_AGE_DAYS = 365;

function getInitialValues(horses: Horse[], today: string, horseId?: string): WorkEntryValues {
    return {
        horseIds: horses
            .filter(({ id }) => id === horseId || horses.length === 1)
            .map(({ id }) => id),
        date: today,
        workType: 'canter',
        minutes: String(TYPICAL_WORK.canter.minutes),
        intensity: TYPICAL_WORK.canter.intensity,
        notes: '',
    };
}

function LogWorkForm({ horses }: { horses: Horse[] }): ReactElement {
    const { t } = useTranslation('horses');
    const { horseId } = useLocalSearchParams<{ horseId?: string }>();
    const { clock } = useServices();
    const actions = useStableActions();
    const today = useToday();
    const form = useForm({
        resolver: zodResolver(workEntrySchema),
        defaultValues: getInitialValues(horses, today, horseId),
    });
    const { control, setValue } = form;
    const { isDirty, dirtyFields, isSubmitted } = form.formState;
    const leaveScreen = useUnsavedChangesGuard(isDirty);
    const [workType, minutesText, intensity] = useWatch({
        control,
        name: ['workType', 'minutes', 'intensity'],
    });
    const minutes = minutesSchema.safeParse(minutesText).data;

    const submission = useFormSubmission(form, ({ horseIds, ...entry }) => {
        const input = createSessionInput(entry, clock);
        horseIds.forEach((id, index) => {
            // If this write fails, only the horses that are still unsaved stay selected.
            setValue('horseIds', horseIds.slice(index), { shouldDirty: true });
            actions.createManualSession({ ...input, horseId: id });
        });
        showToast(t('logWork.saved', { count: horseIds.length }));
        leaveScreen();
    });

    function selectWorkType(value: WorkType): void {
        setValue('workType', value);
        if (!dirtyFields.minutes) setValue('minutes', String(TYPICAL_WORK[value].minutes));
        if (!dirtyFields.intensity) setValue('intensity', TYPICAL_WORK[value].intensity);
    }

    function selectWorkingHorses(): void {
        const horseIds = horses.filter((horse) => !horse.isResting).map(({ id }) => id);
        setValue('horseIds', horseIds, { shouldDirty: true, shouldValidate: isSubmitted });
    }

    return (
        <EditorScreen
            title={t('logWork.title')}
            subtitle={t('logWork.subtitle')}
            footer={<SubmitFooter label={t('logWork.save')} submission={submission} />}
        >
            <RowGroup>
                <MultiSelectField
                    control={control}
                    name="horseIds"
                    label={t('logWork.horses')}
                    options={horses.map(createHorseOption)}
                    placeholder={t('logWork.chooseHorses')}
                >
                    <Button
                        variant="secondary"
                        label={t('logWork.chooseAll')}
                        onPress={selectWorkingHorses}
                    />
                </MultiSelectField>
                <DateField
                    control={control}
                    name="date"
                    label={t('logWork.date')}
                    minDate={addDays(today, -MAX_AGE_DAYS)}
                    maxDate={today}
                />
            </RowGroup>
            <FieldFrame label={t('logWork.workType')}>
                <Chips
                    label={t('logWork.workType')}
                    options={getOptions('workType')}
                    value={workType}
                    onChange={selectWorkType}
                />
            </FieldFrame>
            <TextField
                control={control}
                name="minutes"
                label={t('logWork.minutes')}
                inputMode="decimal"
                selectTextOnFocus
            />
            <RowGroup
                hint={
                    minutes === undefined
                        ? undefined
                        : t('logWork.load', { load: formatNumber(minutes * intensity) })
                }
            >
                <SelectField
                    control={control}
                    name="intensity"
                    label={t('logWork.intensity')}
                    options={getIntensityOptions()}
                />
            </RowGroup>
            <TextField
                control={control}
                name="notes"
                label={t('logWork.notes')}
                maxLength={MAX_NOTES_LENGTH}
                multiline
            />
        </EditorScreen>
    );
}

export function LogWorkScreen(): ReactElement {
    const { t } = useTranslation(['horses', 'common']);
    const horses = useHorses().filter(canAddToHorse);
    if (horses.length > 0) return <LogWorkForm horses={horses} />;
    return (
        <Screen title={t('logWork.title')} navigation="close">
            <EmptyState
                icon={ChessKnight}
                title={t('logWork.emptyTitle')}
                message={t('logWork.emptyMessage')}
                action={{ label: t('common:notFound.back'), onPress: goBack }}
            />
        </Screen>
    );
}
