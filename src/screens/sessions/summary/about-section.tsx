import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import { Button, Card, CardHeading, Row, RowGroup, Text } from '@/components';

interface AboutSectionProps {
    session: Session;
    horse: Horse | null;
    canEdit: boolean;
}

export function AboutSection({ session, horse, canEdit }: AboutSectionProps): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const { notes, riderName, trackCondition } = session;
    const openEditor = (): void => router.push(`/sessions/${session.id}/edit`);
    const editButton = canEdit && (
        <Button
            variant="raised"
            size="small"
            label={t(notes ? 'about.editNotes' : 'about.addNotes')}
            onPress={openEditor}
        />
    );
    return (
        <>
            {(notes !== '' || canEdit) && (
                <Card gap={2}>
                    <CardHeading title={t('about.notes')} right={editButton} />
                    {notes !== '' && <Text selectable>{notes}</Text>}
                </Card>
            )}
            <RowGroup>
                {horse && (
                    <Row
                        emphasis="value"
                        title={t('about.horse')}
                        value={horse.name}
                        onPress={() => router.navigate(`/horses/${horse.id}`)}
                    />
                )}
                {riderName !== null && (
                    <Row emphasis="value" title={t('about.rider')} value={riderName} />
                )}
                <Row
                    emphasis="value"
                    title={t('about.going')}
                    value={trackCondition ? t(`common:going.${trackCondition}`) : t('edit.notSet')}
                    onPress={canEdit ? openEditor : undefined}
                />
            </RowGroup>
        </>
    );
}
