import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import {
    Card,
    ChoiceField,
    HStack,
    Icon,
    RowList,
    SliderField,
    Text,
    TrackMap,
    VStack,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatCompassPoint } from '@/locale';

import { getOutline, type TrackFormValues } from './track-form';

/** Slider bounds and step, in sectionals of 200 m or one furlong. */
const LENGTH_SECTIONALS = { min: 2, max: 25, step: 0.25 };
/** A template is symmetric, so half a turn covers every heading. */
const HEADING_DEG = { min: 0, max: 180, step: 5 };

export function OutlineFields({
    control,
    track,
}: {
    control: Control<TrackFormValues>;
    track: Track | null;
}): ReactElement {
    const { t } = useTranslation('tracks');
    const { formatDistance, sectionalLengthM } = useFormat();
    const [shape, lengthM, headingDeg] = useWatch({
        control,
        name: ['shape', 'lengthM', 'headingDeg'],
    });
    const [draggedHeadingDeg, setDraggedHeadingDeg] = useState<number | null>(null);
    const outline = getOutline(
        { shape, lengthM, headingDeg: draggedHeadingDeg ?? headingDeg },
        track,
    );
    const shapes =
        track?.outline?.kind === 'recorded'
            ? (['recorded', 'oval', 'straight', 'none'] as const)
            : (['oval', 'straight', 'none'] as const);

    return (
        <VStack gap={2}>
            <ChoiceField
                control={control}
                name="shape"
                variant="segmented"
                label={t('editor.outline')}
                options={shapes.map((value) => ({ value, label: t(`shape.${value}`) }))}
            />
            {outline && (
                <Card gap={0}>
                    <HStack gap={1} justify="flex-end">
                        <Icon icon={ArrowUp} size={14} color="textMuted" />
                        <Text variant="caption" color="textMuted">
                            {t('editor.north')}
                        </Text>
                    </HStack>
                    <TrackMap
                        label={t('editor.preview')}
                        track={{ lat: null, lon: null, finishLine: null, outline }}
                        height={150}
                        isNorthUp
                    />
                    {outline.kind !== 'recorded' && (
                        <RowList>
                            <SliderField
                                control={control}
                                name="lengthM"
                                label={t('editor.length')}
                                min={LENGTH_SECTIONALS.min * sectionalLengthM}
                                max={LENGTH_SECTIONALS.max * sectionalLengthM}
                                step={LENGTH_SECTIONALS.step * sectionalLengthM}
                                formatValue={formatDistance}
                            />
                            <SliderField
                                control={control}
                                name="headingDeg"
                                label={t('editor.heading')}
                                formatValue={(degrees) =>
                                    t('editor.headingValue', {
                                        degrees: Math.round(degrees),
                                        compassPoint: formatCompassPoint(degrees),
                                    })
                                }
                                onSlide={setDraggedHeadingDeg}
                                {...HEADING_DEG}
                            />
                        </RowList>
                    )}
                </Card>
            )}
            {shape !== 'recorded' && (
                <Text variant="caption" color="textMuted">
                    {t('editor.outlineHint')}
                </Text>
            )}
        </VStack>
    );
}
