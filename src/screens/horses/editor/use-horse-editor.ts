import { zodResolver } from '@hookform/resolvers/zod';
import difference from 'lodash/difference';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { sendHorseAssignment } from '@/api/horse-assignment';
import type { Horse, Stable } from '@/api/types';
import { useUnsavedChangesGuard } from '@/components';
import { useFormSubmission, type FormSubmission } from '@/hooks/use-form-submission';
import { useOnlineMutation, type MutationContext } from '@/hooks/use-online-mutation';
import { useHorses } from '@/hooks/use-records';
import { useStableActions } from '@/hooks/use-stable-actions';
import { useToday } from '@/hooks/use-today';

import {
    createHorseSchema,
    getInitialValues,
    type HorseFormOutput,
    type HorseFormValues,
} from './horse-form';

export type HorseFormControl = Control<HorseFormValues, unknown, HorseFormOutput>;

export interface HorseEditor {
    control: HorseFormControl;
    submission: FormSubmission;
    currentYear: number;
    isDirty: boolean;
    /** The horse was saved, and the online change of its owners and riders failed. */
    hasAssignmentFailed: boolean;
    leaveScreen(navigate?: () => void): void;
}

interface AssignmentChanges {
    horseId: string;
    addedIds: string[];
    removedIds: string[];
}

async function sendAssignments(
    context: MutationContext,
    { horseId, addedIds, removedIds }: AssignmentChanges,
): Promise<void> {
    for (const membershipId of removedIds) {
        await sendHorseAssignment(context, { membershipId, horseId, isAssigned: false });
    }
    for (const membershipId of addedIds) {
        await sendHorseAssignment(context, { membershipId, horseId, isAssigned: true });
    }
}

export function useHorseEditor(horse: Horse | null, stable: Stable): HorseEditor {
    const actions = useStableActions();
    const assignment = useOnlineMutation(sendAssignments);
    const currentYear = Number(useToday().slice(0, 4));
    const [initialValues] = useState(() => getInitialValues(horse, stable));
    // Set once a new horse is stored, so that a retry after a failed assignment updates it.
    const [savedId, setSavedId] = useState(horse?.id ?? null);
    const otherHorses = useHorses().filter(({ id }) => id !== savedId);
    const form = useForm({
        resolver: zodResolver(createHorseSchema(otherHorses, currentYear)),
        defaultValues: initialValues,
    });
    const { isDirty, dirtyFields } = form.formState;
    const leaveScreen = useUnsavedChangesGuard(isDirty);

    const submission = useFormSubmission(form, async ({ ownerIds, riderIds, ...fields }) => {
        assignment.reset();
        const horseId = savedId ?? actions.createHorse(fields);
        setSavedId(horseId);
        if (savedId !== null) {
            // Untouched fields are not sent, so they cannot undo a change that synced meanwhile.
            actions.updateHorse(horseId, horse ? pick(fields, Object.keys(dirtyFields)) : fields);
        }
        const initialIds = [...initialValues.ownerIds, ...initialValues.riderIds];
        const addedIds = difference([...ownerIds, ...riderIds], initialIds);
        const removedIds = difference(initialIds, ownerIds, riderIds);
        if (addedIds.length + removedIds.length > 0) {
            await assignment.mutateAsync({ horseId, addedIds, removedIds });
        }
        leaveScreen();
    });

    return {
        control: form.control,
        submission,
        currentYear,
        isDirty,
        hasAssignmentFailed: assignment.isError,
        leaveScreen,
    };
}
