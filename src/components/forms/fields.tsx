/** The controls of this directory, bound to react-hook-form by `control` and `name`. */
import type { ReactElement } from 'react';
import {
    useController,
    type Control,
    type FieldPath,
    type FieldPathValue,
    type FieldValues,
} from 'react-hook-form';

import type { Option } from '@/locale';

import { Chips } from './chips';
import { DateRangeRows, DateRow, type DateRangeRowsProps, type DateRowProps } from './date-rows';
import { FieldFrame } from './field-frame';
import { SegmentedControl } from './segmented-control';
import { MultiSelectRow, SelectRow, type MultiSelectRowProps, type SelectRowProps } from './select';
import { SliderRow, type SliderRowProps } from './slider-row';
import { TextInput, type TextInputProps } from './text-input';
import { SwitchRow, type ToggleRowProps } from './toggle-rows';

type FieldProps<
    Props,
    Values extends FieldValues,
    Output,
    Name extends FieldPath<Values> = FieldPath<Values>,
> = Omit<Props, 'value' | 'onChange' | 'error'> & {
    control: Control<Values, unknown, Output>;
    name: Name;
};

interface FieldBinding<Value> {
    value: Value;
    onChange: (value: unknown) => void;
    error: string | undefined;
}

function useFieldBinding<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
    control: Control<Values, unknown, Output>,
    name: Name,
): FieldBinding<FieldPathValue<Values, Name>> {
    const { field, fieldState } = useController({ control, name });
    return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<TextInputProps, Values, Output>): ReactElement {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextInput
            ref={ref}
            value={value ?? ''}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

interface ChoiceProps<Value> {
    label: string;
    hint?: string;
    options: Option<Value>[];
    variant?: 'chips' | 'segmented';
    /** Pressing the selected option sets the field to `null`. */
    isClearable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
    control,
    name,
    label,
    hint,
    options,
    variant = 'chips',
    isClearable = false,
}: FieldProps<ChoiceProps<FieldPathValue<Values, Name>>, Values, Output, Name>): ReactElement {
    const { value, onChange, error } = useFieldBinding(control, name);
    const Choice = variant === 'chips' ? Chips : SegmentedControl;
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <Choice
                label={label}
                options={options}
                value={value}
                onChange={(nextValue) =>
                    onChange(isClearable && nextValue === value ? null : nextValue)
                }
            />
        </FieldFrame>
    );
}

export function SelectField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
    control,
    name,
    ...props
}: FieldProps<SelectRowProps<FieldPathValue<Values, Name>>, Values, Output, Name>): ReactElement {
    return <SelectRow {...props} {...useFieldBinding(control, name)} />;
}

export function MultiSelectField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<MultiSelectRowProps<string>, Values, Output>): ReactElement {
    return <MultiSelectRow<string> {...props} {...useFieldBinding(control, name)} />;
}

export function SwitchField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<ToggleRowProps, Values, Output>): ReactElement {
    const { value, onChange } = useFieldBinding(control, name);
    return <SwitchRow {...props} value={value} onChange={onChange} />;
}

export function SliderField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<SliderRowProps, Values, Output>): ReactElement {
    return <SliderRow {...props} {...useFieldBinding(control, name)} />;
}

export function DateField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<DateRowProps, Values, Output>): ReactElement {
    return <DateRow {...props} {...useFieldBinding(control, name)} />;
}

export function DateRangeField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
}: FieldProps<DateRangeRowsProps, Values, Output>): ReactElement {
    return <DateRangeRows {...props} {...useFieldBinding(control, name)} />;
}
