import xor from 'lodash/xor';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/locale';

import { Button } from '../buttons/button';
import { Row, RowGroup, type RowProps } from '../layout/row';
import { Sheet } from '../overlays/sheet';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { FieldError } from './field-frame';
import { SearchInput } from './text-input';
import { CheckRow } from './toggle-rows';

/** Longer lists get a search input. */
const MAX_UNSEARCHED_OPTION_COUNT = 12;
const MAX_LISTED_LABEL_COUNT = 2;

export interface SelectOption<Value> extends Option<Value> {
    left?: ReactNode;
    isDisabled?: boolean;
}

interface OptionListProps<Value> {
    options: SelectOption<Value>[];
    selectedValues: (Value | null | undefined)[];
    role: 'checkbox' | 'radio';
    onPress: (value: Value) => void;
    emptyMessage?: string;
}

function OptionList<Value>({
    options,
    selectedValues,
    role,
    onPress,
    emptyMessage,
}: OptionListProps<Value>): ReactElement {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const normalizedQuery = query.trim().toLowerCase();
    const matches = options.filter((option) =>
        option.label.toLowerCase().includes(normalizedQuery),
    );
    return (
        <>
            {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
                <SearchInput value={query} onChangeText={setQuery} />
            )}
            {matches.length === 0 ? (
                <Text color="textMuted" align="center">
                    {options.length === 0 ? emptyMessage : t('forms.noMatches')}
                </Text>
            ) : (
                <RowGroup>
                    {matches.map(({ value, label, description, ...rowProps }) => (
                        <CheckRow
                            key={String(value)}
                            role={role}
                            title={label}
                            subtitle={description}
                            value={selectedValues.includes(value)}
                            onChange={() => onPress(value)}
                            {...rowProps}
                        />
                    ))}
                </RowGroup>
            )}
        </>
    );
}

interface ValueRowProps extends Pick<RowProps, 'icon' | 'isDisabled'> {
    label: string;
    error?: string;
}

/** A form row that shows `valueText` and opens a picker. */
export function ValueRow({
    label,
    valueText,
    error,
    ...rowProps
}: ValueRowProps & { valueText: string; onPress: () => void }): ReactElement {
    return (
        <VStack style={error ? { paddingBottom: 12 } : undefined}>
            <Row
                title={label}
                value={valueText}
                emphasis="value"
                aria-label={`${label}: ${valueText}`}
                {...rowProps}
            />
            <FieldError message={error} />
        </VStack>
    );
}

/** `children` follow the options in the sheet. */
interface OptionsProps<Value> extends PropsWithChildren {
    options: SelectOption<Value>[];
    /** Shown in the sheet when there are no options. */
    emptyMessage?: string;
}

interface SingleSelectionProps<Value> extends OptionsProps<Value> {
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

interface SelectSheetProps<Value> extends SingleSelectionProps<Value> {
    title: string;
    subtitle?: string;
    isOpen: boolean;
    onClose: () => void;
}

export function SelectSheet<Value>({
    options,
    emptyMessage,
    value,
    onChange,
    children,
    ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
    function selectValue(selectedValue: Value): void {
        sheetProps.onClose();
        onChange(selectedValue);
    }
    return (
        <Sheet {...sheetProps}>
            <OptionList
                role="radio"
                options={options}
                emptyMessage={emptyMessage}
                selectedValues={[value]}
                onPress={selectValue}
            />
            {children}
        </Sheet>
    );
}

export interface SelectRowProps<Value> extends ValueRowProps, SingleSelectionProps<Value> {
    placeholder?: string;
}

export function SelectRow<Value>({
    label,
    error,
    icon,
    isDisabled,
    placeholder,
    ...selectionProps
}: SelectRowProps<Value>): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = selectionProps.options.find(
        (option) => option.value === selectionProps.value,
    );
    const valueText = selectedOption?.label ?? placeholder ?? t('forms.choose');
    return (
        <>
            <ValueRow
                {...{ label, error, icon, isDisabled, valueText }}
                onPress={() => setIsOpen(true)}
            />
            <SelectSheet
                title={label}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                {...selectionProps}
            />
        </>
    );
}

export interface MultiSelectRowProps<Value> extends ValueRowProps, OptionsProps<Value> {
    value: Value[];
    onChange: (values: Value[]) => void;
    placeholder?: string;
}

export function MultiSelectRow<Value>({
    options,
    emptyMessage,
    value,
    onChange,
    placeholder,
    children,
    ...rowProps
}: MultiSelectRowProps<Value>): ReactElement {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const labels = options
        .filter((option) => value.includes(option.value))
        .map((option) => option.label);
    const summary =
        labels.length > MAX_LISTED_LABEL_COUNT
            ? t('forms.chosenCount', { count: labels.length })
            : labels.join(', ');
    const closeSheet = (): void => setIsOpen(false);
    return (
        <>
            <ValueRow
                {...rowProps}
                valueText={summary || (placeholder ?? t('forms.none'))}
                onPress={() => setIsOpen(true)}
            />
            <Sheet title={rowProps.label} isOpen={isOpen} onClose={closeSheet}>
                <OptionList
                    role="checkbox"
                    options={options}
                    emptyMessage={emptyMessage}
                    selectedValues={value}
                    onPress={(pressedValue) => onChange(xor(value, [pressedValue]))}
                />
                {children}
                <Button label={t('actions.done')} onPress={closeSheet} />
            </Sheet>
        </>
    );
}
