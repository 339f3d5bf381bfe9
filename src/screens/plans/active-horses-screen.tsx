import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/error-messages';
import { Avatar, Button, CheckRow, EditorScreen, goBack, Notice, RowGroup } from '@/components';
import { useOnlineMutation } from '@/hooks/use-online-mutation';
import { useHorses, useStable } from '@/hooks/use-records';

export function ActiveHorsesScreen(): ReactElement {
    const { t } = useTranslation(['plans', 'common']);
    const horses = useHorses().filter(({ archived }) => !archived);
    const horseLimit = useStable()?.entitlement?.horseLimit ?? horses.length;
    const requiredCount = Math.min(horseLimit, horses.length);
    const [chosenIds, setChosenIds] = useState(() =>
        horses.filter(({ isReadOnly }) => !isReadOnly).map(({ id }) => id),
    );
    const { mutate, isPending, error } = useOnlineMutation(({ api, stableId }) =>
        unwrapResponse(
            api.PUT('/plans/active-horses', {
                params: { query: { stableId } },
                body: { horseIds: chosenIds },
            }),
        ),
    );
    const isComplete = chosenIds.length === requiredCount;

    const footer = (
        <>
            {error && <Notice tone="danger" message={getErrorMessage(error)} />}
            <Button
                label={
                    isComplete
                        ? t('common:actions.save')
                        : t('activeHorses.incomplete', { count: requiredCount })
                }
                isDisabled={!isComplete}
                isLoading={isPending}
                onPress={() => mutate(undefined, { onSuccess: () => goBack() })}
            />
        </>
    );

    return (
        <EditorScreen
            title={t('activeHorses.title')}
            subtitle={t('activeHorses.subtitle', {
                chosenCount: chosenIds.length,
                count: requiredCount,
            })}
            footer={footer}
        >
            <RowGroup>
                {horses.map(({ id, name, colour }) => (
                    <CheckRow
                        key={id}
                        role="checkbox"
                        left={<Avatar name={name} colour={colour} size={36} />}
                        title={name}
                        value={chosenIds.includes(id)}
                        onChange={() => setChosenIds(xor(chosenIds, [id]))}
                    />
                ))}
            </RowGroup>
        </EditorScreen>
    );
}
