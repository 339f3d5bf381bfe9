import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, EmptyState, LoadingState } from '@/components';
import { useMembers } from '@/hooks/use-records';

interface EmptyBoardProps {
    isConnecting: boolean;
    /** Leaves room for the list of finished sessions. */
    isCompact: boolean;
}

export function EmptyBoard({ isConnecting, isCompact }: EmptyBoardProps): ReactElement {
    const { t } = useTranslation('live');
    const hasRider = useMembers().some(
        ({ role, status }) => role === 'jockey' && status !== 'revoked',
    );

    if (isCompact) {
        return (
            <Card>
                <CardHeading
                    title={t(isConnecting ? 'connecting' : 'empty.title')}
                    subtitle={t('empty.message')}
                />
            </Card>
        );
    }
    if (isConnecting) return <LoadingState message={t('connecting')} />;
    return (
        <EmptyState
            icon={Radio}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.record'), icon: Play, onPress: () => router.push('/record') }}
            secondaryAction={
                hasRider
                    ? undefined
                    : { label: t('empty.invite'), onPress: () => router.push('/settings/team') }
            }
        />
    );
}
