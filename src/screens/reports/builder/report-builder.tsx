import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import intersection from 'lodash/intersection';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import {
    Button,
    ChoiceField,
    DateRangeField,
    EditorScreen,
    Notice,
    RowGroup,
    showToast,
    TextField,
    useUnsavedChangesGuard,
    VStack,
} from '@/components';
import { useStoredChoice } from '@/hooks/use-stored-choice';
import { useToday } from '@/hooks/use-today';
import { formatDateRange } from '@/locale';

import { AudienceRows } from './audience-rows';
import {
    getInitialChoices,
    getInitialOwnerIds,
    REPORT_CHOICES_KEY,
    addReportChoices,
    type StoredReportChoices,
} from './report-choices';
import {
    getPresetRange,
    getReportRange,
    RANGE_PRESETS,
    reportFormSchema,
    type ReportFormValues,
} from './report-form';
import { ReportPreview } from './report-preview';
import { SectionSwitches } from './section-switches';
import { useSnapshotSource } from './use-snapshot-source';

function createInitialValues(
    storedChoices: StoredReportChoices,
    horse: Horse | undefined,
    today: string,
): ReportFormValues {
    const horseId = horse?.id ?? '';
    const ownerIds = horse ? getInitialOwnerIds(storedChoices, horse) : [];
    return {
        horseId,
        ownerIds,
        ...getInitialChoices(storedChoices, horseId, ownerIds),
        customRange: getPresetRange('days30', today),
        comment: '',
    };
}

interface ReportBuilderProps {
    horses: Horse[];
    initialHorse?: Horse;
}

export function ReportBuilder({ horses, initialHorse }: ReportBuilderProps): ReactElement {
    const { t } = useTranslation(['reports', 'common']);
    const today = useToday();
    const [storedValue, storeChoices] = useStoredChoice<StoredReportChoices>(REPORT_CHOICES_KEY);
    const storedChoices = storedValue ?? {};
    const form = useForm<ReportFormValues>({
        resolver: zodResolver(reportFormSchema),
        defaultValues: createInitialValues(storedChoices, initialHorse, today),
    });
    const { control, formState } = form;
    const [horseId, ownerIds, preset, customRange, sections, comment] = useWatch({
        control,
        name: ['horseId', 'ownerIds', 'preset', 'customRange', 'sections', 'comment'],
    });
    const [areSectionsEdited, setAreSectionsEdited] = useState(false);
    const [previewedValues, setPreviewedValues] = useState<ReportFormValues | null>(null);
    const leaveScreen = useUnsavedChangesGuard(comment.trim() !== '');
    const range = getReportRange({ preset, customRange }, today);
    const source = useSnapshotSource(horseId, range);
    const detailsStatus = sections.includes('sectionals') ? source.detailsQuery.status : 'success';

    function selectHorse(horse: Horse): void {
        form.reset({ ...createInitialValues(storedChoices, horse, today), comment });
        setAreSectionsEdited(false);
    }

    function selectOwners(selectedIds: string[]): void {
        const choices = getInitialChoices(storedChoices, horseId, selectedIds);
        form.setValue('ownerIds', selectedIds);
        if (!areSectionsEdited) form.setValue('sections', choices.sections);
        if (!formState.dirtyFields.preset) form.setValue('preset', choices.preset);
    }

    function openPreview(values: ReportFormValues): void {
        const horse = horses.find(({ id }) => id === values.horseId);
        // A sync can take an owner off the horse while the form is open.
        setPreviewedValues({ ...values, ownerIds: intersection(values.ownerIds, horse?.ownerIds) });
    }

    function openReport(values: ReportFormValues, reportId: string): void {
        storeChoices(addReportChoices(storedChoices, values));
        showToast(t('preview.published', { count: values.ownerIds.length }));
        leaveScreen(() => router.replace(`/reports/${reportId}`));
    }

    if (previewedValues !== null && source.input !== null) {
        return (
            <ReportPreview
                values={previewedValues}
                input={{ ...source.input, sections: previewedValues.sections }}
                isComplete={detailsStatus === 'success'}
                onBack={() => setPreviewedValues(null)}
                onPublished={(reportId) => openReport(previewedValues, reportId)}
            />
        );
    }

    const footer = (
        <>
            {detailsStatus === 'error' && (
                <Notice
                    tone="warning"
                    message={t('builder.sectionalsFailed')}
                    action={{
                        label: t('common:actions.retry'),
                        onPress: () => void source.detailsQuery.refetch(),
                    }}
                />
            )}
            <Button
                label={t('builder.preview')}
                isLoading={detailsStatus === 'pending'}
                isDisabled={detailsStatus === 'error'}
                onPress={() => void form.handleSubmit(openPreview)()}
            />
        </>
    );

    return (
        <EditorScreen title={t('builder.title')} footer={footer}>
            <AudienceRows
                horses={horses}
                horseId={horseId}
                horseError={formState.errors.horseId?.message}
                ownerIds={ownerIds}
                onHorseChange={selectHorse}
                onOwnersChange={selectOwners}
            />
            <VStack gap={2}>
                <ChoiceField
                    control={control}
                    name="preset"
                    label={t('builder.period')}
                    hint={
                        preset === 'custom'
                            ? undefined
                            : formatDateRange(range.from, range.to, today)
                    }
                    options={RANGE_PRESETS.map((value) => ({
                        value,
                        label: t(`builder.presets.${value}`),
                    }))}
                />
                {preset === 'custom' && (
                    <RowGroup>
                        <DateRangeField control={control} name="customRange" maxDate={today} />
                    </RowGroup>
                )}
            </VStack>
            <SectionSwitches
                control={control}
                source={source}
                onChange={() => setAreSectionsEdited(true)}
            />
            <TextField
                control={control}
                name="comment"
                label={t('builder.comment')}
                hint={t('builder.commentHint')}
                multiline
            />
        </EditorScreen>
    );
}
