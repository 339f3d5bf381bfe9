import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Track, TrackInput } from '@/api/types';
import {
    Button,
    ChoiceField,
    EditorScreen,
    requestConfirmation,
    Row,
    RowGroup,
    SwitchField,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useStable, useTracks } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { getOptions } from '@/locale';
import { trySave } from '@/screens/shared/try-save';

import { OutlineFields } from './outline-fields';
import { PositionFields } from './position-fields';
import { createTrackSchema, getFormValues, toTrackInput, type TrackFormValues } from './track-form';
import { TrackRoute } from './track-route';

function TrackEditor({ track }: { track: Track | null }): ReactElement {
    const { t } = useTranslation(['tracks', 'common']);
    const actions = useStableActions();
    const defaultTrackId = useStable()?.defaultTrackId ?? null;
    const otherTracks = useTracks().filter(({ id }) => id !== track?.id);
    const [initialValues] = useState(() =>
        getFormValues(track, defaultTrackId === (track?.id ?? null)),
    );
    const { control, handleSubmit, formState } = useForm<TrackFormValues>({
        defaultValues: initialValues,
        resolver: zodResolver(createTrackSchema(otherTracks.map(({ name }) => name))),
    });
    const leaveScreen = useUnsavedChangesGuard(formState.isDirty);

    /** Returns the track's id. Untouched fields are not sent, so they cannot undo a synced change. */
    function writeTrack(input: TrackInput): string {
        if (track === null) return actions.createTrack(input);
        const initialInput = toTrackInput(initialValues, track);
        actions.updateTrack(
            track.id,
            pickBy(
                input,
                (value, field) => !isEqual(value, initialInput[field as keyof TrackInput]),
            ),
        );
        return track.id;
    }

    function saveTrack(values: TrackFormValues): void {
        const isSaved = trySave(() => {
            const trackId = writeTrack(toTrackInput(values, track));
            if (values.isDefault) {
                actions.updateStable({ defaultTrackId: trackId });
            } else if (defaultTrackId === trackId) {
                actions.updateStable({ defaultTrackId: null });
            }
        });
        if (isSaved) leaveScreen();
    }

    async function deleteTrack({ id, name }: Track): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('delete.title', { track: name }),
            message: t('delete.message'),
            confirmLabel: t('editor.delete'),
            isDestructive: true,
        });
        if (isConfirmed && trySave(() => actions.deleteTrack(id))) leaveScreen();
    }

    return (
        <EditorScreen
            title={t(track ? 'editor.editTitle' : 'editor.newTitle')}
            footer={
                <Button
                    label={t('common:actions.save')}
                    onPress={() => void handleSubmit(saveTrack)()}
                />
            }
        >
            <TextField
                control={control}
                name="name"
                label={t('editor.name')}
                placeholder={t('editor.namePlaceholder')}
                returnKeyType="done"
            />
            <ChoiceField
                control={control}
                name="surface"
                variant="segmented"
                label={t('editor.surface')}
                options={getOptions('surface')}
            />
            <OutlineFields control={control} track={track} />
            <PositionFields control={control} track={track} />
            <RowGroup>
                {track && (
                    <Row
                        title={t('finishLine.title')}
                        value={t(track.finishLine ? 'finishLine.set' : 'position.notSet')}
                        onPress={() => router.push(`/settings/tracks/${track.id}/finish-line`)}
                    />
                )}
                <SwitchField
                    control={control}
                    name="isDefault"
                    title={t('editor.isDefault')}
                    subtitle={t('editor.isDefaultDetail')}
                />
            </RowGroup>
            {track && (
                <RowGroup>
                    <Row
                        isDestructive
                        icon={Trash2}
                        title={t('editor.delete')}
                        onPress={() => void deleteTrack(track)}
                    />
                </RowGroup>
            )}
        </EditorScreen>
    );
}

export function NewTrackScreen(): ReactElement {
    return <TrackEditor track={null} />;
}

export function EditTrackScreen(): ReactElement {
    return <TrackRoute component={TrackEditor} />;
}
