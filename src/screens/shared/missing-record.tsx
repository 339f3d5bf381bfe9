import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, goBack, LoadingState, Screen } from '@/components';

interface MissingRecordProps {
    title: string;
    message: string;
    /** The record may still arrive with the current sync. */
    isLoading?: boolean;
}

/** The screen of a route whose record is not on this phone. */
export function MissingRecord({ isLoading = false, ...text }: MissingRecordProps): ReactElement {
    const { t } = useTranslation();
    const action = { label: t('notFound.back'), onPress: goBack };
    return (
        <Screen>
            {isLoading ? <LoadingState /> : <EmptyState icon={SearchX} action={action} {...text} />}
        </Screen>
    );
}
