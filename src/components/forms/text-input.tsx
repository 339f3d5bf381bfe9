import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
    TextInput as NativeTextInput,
    View,
    type TextInputProps as NativeTextInputProps,
    type TextStyle,
} from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { getMaxFontScale, type ColorName, type Theme } from '@/theme/tokens';

import { IconButton } from '../buttons/icon-button';
import { IsInSheetContext } from '../overlays/sheet';
import { Icon } from '../primitives/icon';
import { FieldFrame, type FieldFrameProps } from './field-frame';

const MULTILINE_MIN_HEIGHT = 112;

const styles = StyleSheet.create((theme) => ({
    box: (borderColor: ColorName) => ({
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(2),
        paddingLeft: theme.space(4.5),
        paddingRight: theme.space(1),
        borderWidth: 1.5,
        borderRadius: theme.radius.field,
        borderColor: theme.colors[borderColor],
        backgroundColor: theme.colors.surface,
    }),
}));

/** A plain style, because the sheet's input does not accept a Unistyles one. */
function getInputStyle(theme: Theme, isMultiline: boolean): TextStyle {
    const { fontFamily, fontSize } = theme.typography.bodyMedium;
    return {
        flex: 1,
        minWidth: 0,
        minHeight: isMultiline ? MULTILINE_MIN_HEIGHT : 0,
        paddingVertical: theme.space(3.5),
        paddingLeft: 0,
        paddingRight: theme.space(3),
        fontFamily,
        fontSize,
        color: theme.colors.text,
        textAlignVertical: isMultiline ? 'top' : 'center',
        outlineStyle: 'solid',
        outlineWidth: 0,
    };
}

interface InputBoxProps extends Omit<NativeTextInputProps, 'style'> {
    ref?: Ref<NativeTextInput>;
    isInvalid?: boolean;
    left?: ReactNode;
    right?: ReactNode;
}

function InputBox({
    isInvalid,
    left,
    right,
    onFocus,
    onBlur,
    ...props
}: InputBoxProps): ReactElement {
    const { theme } = useUnistyles();
    const [isFocused, setIsFocused] = useState(false);
    const Input = use(IsInSheetContext)
        ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
        : NativeTextInput;
    return (
        <View style={styles.box(isInvalid ? 'danger' : isFocused ? 'textMuted' : 'surface')}>
            {left}
            <Input
                cursorColor={theme.colors.text}
                keyboardAppearance={theme.isDark ? 'dark' : 'light'}
                maxFontSizeMultiplier={getMaxFontScale('body')}
                placeholderTextColor={theme.colors.textMuted}
                style={getInputStyle(theme, props.multiline ?? false)}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                {...props}
            />
            {right}
        </View>
    );
}

export interface TextInputProps
    extends FieldFrameProps, Omit<InputBoxProps, 'isInvalid' | 'left' | 'right'> {
    label: string;
    /** Masks the text and adds a button that reveals it. */
    isPassword?: boolean;
}

export function TextInput({
    label,
    hint,
    error,
    isPassword = false,
    ...props
}: TextInputProps): ReactElement {
    const { t } = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);
    const passwordProps = isPassword && {
        autoCapitalize: 'none' as const,
        autoCorrect: false,
        secureTextEntry: !isRevealed,
        right: (
            <IconButton
                variant="plain"
                icon={isRevealed ? EyeOff : Eye}
                label={t(isRevealed ? 'forms.hidePassword' : 'forms.showPassword')}
                onPress={() => setIsRevealed(!isRevealed)}
            />
        ),
    };
    return (
        <FieldFrame label={label} hint={hint} error={error}>
            <InputBox aria-label={label} isInvalid={!!error} {...passwordProps} {...props} />
        </FieldFrame>
    );
}

interface SearchInputProps {
    value: string;
    onChangeText: (text: string) => void;
    /** Also the placeholder. */
    label?: string;
    autoFocus?: boolean;
}

export function SearchInput({ label, ...props }: SearchInputProps): ReactElement {
    const { t } = useTranslation();
    const searchLabel = label ?? t('forms.search');
    return (
        <InputBox
            role="searchbox"
            aria-label={searchLabel}
            placeholder={searchLabel}
            autoCorrect={false}
            returnKeyType="search"
            left={<Icon icon={Search} size={20} color="textMuted" />}
            right={
                props.value !== '' && (
                    <IconButton
                        variant="plain"
                        icon={X}
                        label={t('forms.clearSearch')}
                        onPress={() => props.onChangeText('')}
                    />
                )
            }
            {...props}
        />
    );
}
