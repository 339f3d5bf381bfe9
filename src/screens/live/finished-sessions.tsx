import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Row, RowGroup, SectionHeading } from '@/components';

import { FinishedSessionRow } from './finished-session-row';

/** A large stable finishes 100 sessions a morning, which would delay the opening of the tab. */
const INITIAL_ROW_COUNT = 12;

/** Lists `sessions`, which are ordered oldest first, from the latest. */
export function FinishedSessions({ sessions }: { sessions: Session[] }): ReactElement {
    const { t } = useTranslation('live');
    const [isExpanded, setIsExpanded] = useState(false);
    const listedSessions = sessions.slice(isExpanded ? 0 : -INITIAL_ROW_COUNT).reverse();
    return (
        <>
            <SectionHeading title={t('earlierToday')} />
            <RowGroup>
                {listedSessions.map((session) => (
                    <FinishedSessionRow key={session.id} session={session} />
                ))}
                {listedSessions.length < sessions.length && (
                    <Row
                        title={t('showAll', { count: sessions.length })}
                        onPress={() => setIsExpanded(true)}
                    />
                )}
            </RowGroup>
        </>
    );
}
