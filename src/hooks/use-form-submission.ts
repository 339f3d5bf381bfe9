import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyFieldErrors } from '@/api/form-errors';

export interface FormSubmission {
    /** Validates the form and sends it. Does nothing while a submission is in flight. */
    submit(): void;
    isSubmitting: boolean;
    /** The last failure, unless it is shown beside a field. */
    error: unknown;
}

export function useFormSubmission<Values extends FieldValues, Output>(
    form: UseFormReturn<Values, unknown, Output>,
    sendValues: (values: Output) => Promise<void> | void,
): FormSubmission {
    const [error, setError] = useState<unknown>(null);
    const { isSubmitting } = form.formState;

    const submitValidValues = form.handleSubmit(async (values) => {
        try {
            await sendValues(values);
        } catch (failure) {
            setError(applyFieldErrors(failure, form) ? null : failure);
        }
    });

    function submit(): void {
        if (!isSubmitting) {
            setError(null);
            void submitValidValues();
        }
    }

    return { submit, isSubmitting, error };
}
