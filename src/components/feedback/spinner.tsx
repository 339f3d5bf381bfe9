import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

interface SpinnerProps {
    size?: 'small' | 'large';
    color?: ColorName;
}

export function Spinner({ size = 'small', color = 'text' }: SpinnerProps): ReactElement {
    const { t } = useTranslation();
    const { theme } = useUnistyles();
    return (
        <ActivityIndicator
            aria-label={t('states.loading')}
            size={size}
            color={theme.colors[color]}
        />
    );
}
