import type { TextInputProps } from 'react-native';

/** Moves on to the next field without closing the keyboard. */
export const NEXT_FIELD_PROPS = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
    inputMode: 'email',
} satisfies TextInputProps;

export const CODE_INPUT_PROPS = {
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
    autoCorrect: false,
    placeholder: 'XXXX-XXXX',
} satisfies TextInputProps;
