import { StyleSheet } from 'react-native-unistyles';

import { THEMES } from './tokens';

type AppThemes = typeof THEMES;

declare module 'react-native-unistyles' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation needs an interface
    export interface UnistylesThemes extends AppThemes {}
}

StyleSheet.configure({ themes: THEMES, settings: { initialTheme: 'dark' } });
