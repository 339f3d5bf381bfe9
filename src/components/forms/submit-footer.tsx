import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { isApiError } from '@/api/errors';
import type { FormSubmission } from '@/hooks/use-form-submission';

import { Button } from '../buttons/button';
import { Notice } from '../feedback/notice';

interface SubmitFooterProps {
    label: string;
    submission: FormSubmission;
}

/** A form's failure and its submit button, which reads Retry when the same request can succeed. */
export function SubmitFooter({ label, submission }: SubmitFooterProps): ReactElement {
    const { t } = useTranslation();
    const { error, isSubmitting, submit } = submission;
    const isRetryable = isApiError(error, 'network', 'timeout', 'server');
    return (
        <>
            {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
            <Button
                label={isRetryable ? t('actions.retry') : label}
                isLoading={isSubmitting}
                onPress={submit}
            />
        </>
    );
}
