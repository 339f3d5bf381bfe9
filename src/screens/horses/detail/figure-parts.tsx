import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl, Text, VStack } from '@/components';
import { useStoredChoice } from '@/hooks/use-stored-choice';

import type { Caveat, Figure } from './figures';

const CHOICE_KEY = 'isWeatherAdjusted';

export function useIsAdjusted(): boolean {
    return useStoredChoice<boolean>(CHOICE_KEY)[0] ?? false;
}

/** Sets the value of `useIsAdjusted`, which Trends and Compare share. */
export function AdjustmentControl(): ReactElement {
    const { t } = useTranslation('history');
    const [isAdjusted, storeChoice] = useStoredChoice<boolean>(CHOICE_KEY);
    return (
        <SegmentedControl
            label={t('times.label')}
            options={[
                { value: false, label: t('times.raw') },
                { value: true, label: t('times.adjusted') },
            ]}
            value={isAdjusted ?? false}
            onChange={storeChoice}
        />
    );
}

interface RowFigureProps {
    value: string;
    label?: string;
    caveat?: Caveat | null;
}

/** The figure at the right of a row. */
export function RowFigure({ value, label, caveat }: RowFigureProps): ReactElement {
    const { t } = useTranslation('history');
    return (
        <VStack align="flex-end">
            <Text variant="figureSmall">{value}</Text>
            {label !== undefined && (
                <Text variant="caption" color="textMuted">
                    {label}
                </Text>
            )}
            {caveat && (
                <Text variant="caption" color="warning">
                    {t(`caveat.${caveat}`)}
                </Text>
            )}
        </VStack>
    );
}

/** Explains each distinct caveat of `figures`. */
export function CaveatNotes({ figures }: { figures: (Figure | null)[] }): ReactElement[] {
    const { t } = useTranslation('history');
    return uniq(figures.flatMap((figure) => figure?.caveat ?? [])).map((caveat) => (
        <Text key={caveat} variant="caption" color="warning">
            {t(`caveatDetail.${caveat}`)}
        </Text>
    ));
}
