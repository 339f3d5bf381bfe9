import { Redirect, router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import type { Horse, Stable } from '@/api/types';
import { Button, EditorScreen, LoadingState, Notice, Screen } from '@/components';
import { useIsHorseLimitReached } from '@/hooks/use-horse-limit';
import { useStable } from '@/hooks/use-records';
import { HorseRoute } from '@/screens/shared/horse-route';

import { HorseFields } from './horse-fields';
import { RemovalActions } from './removal-actions';
import { useHorseEditor, type HorseEditor } from './use-horse-editor';

function SaveFooter({ editor }: { editor: HorseEditor }): ReactElement {
    const { t } = useTranslation(['horses', 'common']);
    const { error, isSubmitting, submit } = editor.submission;
    const reason = error === null ? null : getErrorMessage(error);
    return (
        <>
            {reason !== null && (
                <Notice
                    tone="danger"
                    message={
                        editor.hasAssignmentFailed ? t('editor.peopleNotSaved', { reason }) : reason
                    }
                />
            )}
            <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submit} />
        </>
    );
}

function HorseForm({ horse, stable }: { horse: Horse | null; stable: Stable }): ReactElement {
    const { t } = useTranslation('horses');
    const editor = useHorseEditor(horse, stable);
    const isHorseLimitReached = useIsHorseLimitReached();
    // Evaluated once, because saving the new horse can itself reach the limit.
    const [isBlocked] = useState(horse === null && isHorseLimitReached);
    if (isBlocked) return <Redirect href="/settings/plans" />;

    const isReadOnly = horse?.isReadOnly === true;
    return (
        <EditorScreen
            title={t(horse ? 'editor.editTitle' : 'editor.newTitle')}
            subtitle={isReadOnly ? horse.name : undefined}
            footer={!isReadOnly && <SaveFooter editor={editor} />}
        >
            {isReadOnly ? (
                <Notice
                    icon={Lock}
                    message={t('editor.readOnly')}
                    action={{
                        label: t('plan.seePlans'),
                        onPress: () => router.push('/settings/plans'),
                    }}
                />
            ) : (
                <HorseFields editor={editor} />
            )}
            {horse && <RemovalActions horse={horse} editor={editor} />}
        </EditorScreen>
    );
}

function LoadedHorseForm({ horse }: { horse: Horse | null }): ReactElement {
    const stable = useStable();
    if (stable !== null) return <HorseForm horse={horse} stable={stable} />;
    return (
        <Screen navigation="close">
            <LoadingState />
        </Screen>
    );
}

export function NewHorseScreen(): ReactElement {
    return <LoadedHorseForm horse={null} />;
}

export function EditHorseScreen(): ReactElement {
    return <HorseRoute component={LoadedHorseForm} />;
}
