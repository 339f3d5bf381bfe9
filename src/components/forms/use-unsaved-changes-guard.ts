import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../layout/go-back';
import { requestConfirmation } from '../overlays/confirmation';

/**
 * Asks for confirmation before the screen is removed while `isDirty`.
 *
 * Returns a function to call after saving: it runs `navigate` without the confirmation.
 */
export function useUnsavedChangesGuard(isDirty: boolean): (navigate?: () => void) => void {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isSavedRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        const canLeave =
            isSavedRef.current ||
            (await requestConfirmation({
                title: t('forms.discardTitle'),
                message: t('forms.discardMessage'),
                confirmLabel: t('forms.discard'),
                cancelLabel: t('forms.keepEditing'),
                isDestructive: true,
            }));
        if (canLeave) navigation.dispatch(data.action);
    });

    return (navigate = goBack) => {
        isSavedRef.current = true;
        navigate();
    };
}
