// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        resources: typeof en;
    }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // Text is never parsed as markup. `skipOnVariables` keeps `{{` and `$t(` in user text literal.
    interpolation: { escapeValue: false, skipOnVariables: true },
});
