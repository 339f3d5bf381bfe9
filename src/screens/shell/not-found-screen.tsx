import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useAccountStatus } from '@/hooks/use-account';

/** The router ignores navigation to a route whose guard is false. */
const HOME_PATHS = { signedOut: '/sign-in', needsStable: '/setup', ready: '/' };

export function NotFoundScreen(): ReactElement {
    const { t } = useTranslation();
    const status = useAccountStatus();
    return (
        <Screen navigation="none">
            <EmptyState
                icon={SearchX}
                title={t('notFound.title')}
                message={t('notFound.message')}
                action={{
                    label: t('notFound.action'),
                    onPress: () => router.replace(HOME_PATHS[status]),
                }}
            />
        </Screen>
    );
}
