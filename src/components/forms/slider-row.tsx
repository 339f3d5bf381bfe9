import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import round from 'lodash/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { FieldError } from './field-frame';

/** Removes the floating-point residue of adding a fractional `step`. */
const VALUE_PRECISION = 6;
const SLIDER_STYLE = { flex: 1, height: 44 };

const styles = StyleSheet.create((theme) => ({
    row: { paddingVertical: theme.space(3.5) },
}));

export interface SliderRowProps {
    label: string;
    value: number;
    min: number;
    max: number;
    step: number;
    formatValue: (value: number) => string;
    /** Called on release, and for each press of the step buttons. */
    onChange: (value: number) => void;
    /** For a preview: called continuously during a drag, and with `null` when it ends. */
    onSlide?: (value: number | null) => void;
    hint?: string;
    error?: string;
    isDisabled?: boolean;
}

/** A slider between two step buttons, which also work in gloves. */
export function SliderRow({
    label,
    value,
    min,
    max,
    step,
    formatValue,
    onChange,
    onSlide,
    hint,
    error,
    isDisabled = false,
}: SliderRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useUnistyles().theme;
    const [draggedValue, setDraggedValue] = useState<number | null>(null);
    // A ref, because the first movement can arrive before the start of the drag has rendered.
    const isDraggingRef = useRef(false);
    const displayedValue = draggedValue ?? value;
    const valueText = formatValue(displayedValue);

    function commitValue(nextValue: number): void {
        isDraggingRef.current = false;
        setDraggedValue(null);
        onSlide?.(null);
        onChange(round(clamp(nextValue, min, max), VALUE_PRECISION));
    }

    function handleValueChange(nextValue: number): void {
        // A screen reader's increment arrives without a drag.
        if (!isDraggingRef.current) return commitValue(nextValue);
        setDraggedValue(nextValue);
        onSlide?.(nextValue);
    }

    return (
        <VStack gap={2} style={styles.row}>
            <HStack gap={3} justify="space-between">
                <Text variant="bodyMedium" color="textMuted">
                    {label}
                </Text>
                <Text variant="bodyStrong" align="right" isTabular>
                    {valueText}
                </Text>
            </HStack>
            <HStack gap={2}>
                <IconButton
                    variant="raised"
                    icon={Minus}
                    label={t('forms.decrease', { label })}
                    isDisabled={isDisabled || value <= min}
                    onPress={() => commitValue(value - step)}
                />
                <Slider
                    aria-label={label}
                    aria-valuemin={min}
                    aria-valuemax={max}
                    aria-valuenow={displayedValue}
                    aria-valuetext={valueText}
                    disabled={isDisabled}
                    value={value}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    tapToSeek
                    minimumTrackTintColor={colors.text}
                    maximumTrackTintColor={colors.hairline}
                    thumbTintColor={colors.text}
                    onSlidingStart={() => (isDraggingRef.current = true)}
                    onValueChange={handleValueChange}
                    onSlidingComplete={commitValue}
                    style={SLIDER_STYLE}
                />
                <IconButton
                    variant="raised"
                    icon={Plus}
                    label={t('forms.increase', { label })}
                    isDisabled={isDisabled || value >= max}
                    onPress={() => commitValue(value + step)}
                />
            </HStack>
            {hint !== undefined && (
                <Text variant="caption" color="textMuted">
                    {hint}
                </Text>
            )}
            <FieldError message={error} />
        </VStack>
    );
}
