import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/error-messages';
import { Notice, requestConfirmation, Row, RowGroup } from '@/components';

interface DeleteButtonProps {
    label: string;
    /** The confirmation's text. */
    title: string;
    message: string;
    confirmLabel: string;
    onDelete: () => void;
}

/** Asks for confirmation, and shows the error when `onDelete` throws. */
export function DeleteButton({
    label,
    onDelete,
    ...confirmation
}: DeleteButtonProps): ReactElement {
    const [error, setError] = useState<unknown>(null);

    async function confirmDeletion(): Promise<void> {
        if (await requestConfirmation({ ...confirmation, isDestructive: true })) {
            onDelete();
        }
    }

    return (
        <>
            <RowGroup>
                <Row
                    isDestructive
                    icon={Trash2}
                    title={label}
                    onPress={() => confirmDeletion().catch(setError)}
                />
            </RowGroup>
            {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
        </>
    );
}
