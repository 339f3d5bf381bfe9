import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

interface IconProps {
    icon: LucideIcon;
    size?: number;
    color?: ColorName;
    /** Without a label, the icon is decorative and hidden from screen readers. */
    label?: string;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', label }: IconProps): ReactElement {
    const { theme } = useUnistyles();
    const glyph = <Glyph size={size} color={theme.colors[color]} strokeWidth={2} />;
    if (label === undefined) return <View aria-hidden>{glyph}</View>;
    return (
        <View accessible role="img" aria-label={label}>
            {glyph}
        </View>
    );
}
