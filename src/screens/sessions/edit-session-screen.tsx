import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_NOTES_LENGTH } from '@/account/schemas';
import type { Session } from '@/api/types';
import {
    Button,
    EditorScreen,
    RowGroup,
    SelectField,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useHorses, useStable, useTrack, useTracks } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { useToday } from '@/hooks/use-today';
import { formatSessionStart, getGoingOptions, getIntensityOptions, getOptions } from '@/locale';
import { canAddToHorse, createHorseOption } from '@/screens/shared/horse-options';
import { trySave } from '@/screens/shared/try-save';

import { SessionRoute } from './session-route';

const FIELD_NAMES = [
    'horseId',
    'workType',
    'trackId',
    'trackCondition',
    'gapIntensity',
    'notes',
] as const;

type SessionFormValues = Pick<Session, (typeof FIELD_NAMES)[number]>;

function SessionEditor({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const today = useToday();
    const actions = useStableActions();
    const country = useStable()?.country ?? 'other';
    const horses = useHorses();
    const tracks = useTracks();
    const { control, handleSubmit, formState } = useForm<SessionFormValues>({
        defaultValues: pick(session, FIELD_NAMES),
    });
    const { isDirty, dirtyFields } = formState;
    const [horseId, trackId, going] = useWatch({
        control,
        name: ['horseId', 'trackId', 'trackCondition'],
    });
    const surface = useTrack(trackId)?.surface ?? null;
    const leaveScreen = useUnsavedChangesGuard(isDirty);

    const notSetOption = { value: null, label: t('edit.notSet') };
    const horseOptions = horses
        .filter((horse) => horse.id === session.horseId || canAddToHorse(horse))
        .map(createHorseOption);
    // The chosen going stays listed when the track changes to a surface with another scale.
    const chosenGoingOptions = going ? [{ value: going, label: t(`common:going.${going}`) }] : [];
    const goingOptions = uniqBy(
        [...getGoingOptions(country, surface), ...chosenGoingOptions],
        'value',
    );

    function saveSession(values: SessionFormValues): void {
        // Untouched fields are not sent, so they cannot undo a change that synced meanwhile.
        const changes = pick({ ...values, notes: values.notes.trim() }, Object.keys(dirtyFields));
        if (trySave(() => actions.updateSession(session.id, changes))) leaveScreen();
    }

    return (
        <EditorScreen
            title={t('edit.title')}
            subtitle={formatSessionStart(session, today)}
            footer={
                <Button
                    label={t('common:actions.save')}
                    onPress={() => void handleSubmit(saveSession)()}
                />
            }
        >
            <RowGroup hint={horseId === session.horseId ? undefined : t('edit.moveHint')}>
                <SelectField
                    control={control}
                    name="horseId"
                    label={t('about.horse')}
                    options={horseOptions}
                />
                <SelectField
                    control={control}
                    name="workType"
                    label={t('about.workType')}
                    options={getOptions('workType')}
                />
                {session.entryMethod === 'manual' && (
                    <SelectField
                        control={control}
                        name="gapIntensity"
                        label={t('overview.intensity')}
                        options={getIntensityOptions()}
                    />
                )}
                <SelectField
                    control={control}
                    name="trackId"
                    label={t('about.track')}
                    options={[
                        ...tracks.map(({ id, name }) => ({ value: id, label: name })),
                        notSetOption,
                    ]}
                />
                <SelectField
                    control={control}
                    name="trackCondition"
                    label={t('about.going')}
                    options={[...goingOptions, notSetOption]}
                />
            </RowGroup>
            <TextField
                control={control}
                name="notes"
                label={t('about.notes')}
                placeholder={t('edit.notesPlaceholder')}
                maxLength={MAX_NOTES_LENGTH}
                multiline
            />
        </EditorScreen>
    );
}

export function EditSessionScreen(): ReactElement {
    return <SessionRoute component={SessionEditor} isEditor />;
}
