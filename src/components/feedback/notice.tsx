import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TONE_COLORS, type ColorName, type Tone } from '@/theme/tokens';

import { Button } from '../buttons/button';
import { Icon } from '../primitives/icon';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { useAnnouncement } from './use-announcement';

const TONE_ICONS: Record<Tone, LucideIcon> = {
    neutral: Info,
    info: Info,
    success: CircleCheck,
    warning: TriangleAlert,
    danger: CircleAlert,
};

const styles = StyleSheet.create((theme) => ({
    notice: (background: ColorName, isInset: boolean) => ({
        gap: theme.space(3),
        paddingHorizontal: theme.space(isInset ? 3.5 : 5),
        paddingVertical: theme.space(isInset ? 3 : 4),
        borderRadius: isInset ? theme.radius.tile : theme.radius.field,
        backgroundColor: theme.colors[background],
    }),
    banner: {
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(2),
        backgroundColor: theme.colors.alert,
    },
}));

export interface Action {
    label: string;
    onPress: () => void;
}

interface NoticeProps {
    message: ReactNode;
    title?: string;
    tone?: Tone;
    icon?: LucideIcon;
    action?: Action;
    /** Draws the notice as a tile inside a card. */
    isInset?: boolean;
}

/** A message within the content. The `danger` tone is announced to screen readers. */
export function Notice({
    message,
    title,
    tone = 'neutral',
    icon = TONE_ICONS[tone],
    action,
    isInset = false,
}: NoticeProps): ReactElement {
    const { foreground, background } = TONE_COLORS[tone];
    const cardBackground = tone === 'neutral' ? 'surface' : background;
    useAnnouncement(tone === 'danger' && typeof message === 'string' ? message : undefined);
    return (
        <View
            role={tone === 'danger' ? 'alert' : undefined}
            style={styles.notice(isInset ? 'surfaceRaised' : cardBackground, isInset)}
        >
            <HStack gap={3}>
                <Icon icon={icon} color={foreground} />
                <VStack isFlexible>
                    {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
                    <Text variant="detail">{message}</Text>
                </VStack>
            </HStack>
            {action && <Button size="small" {...action} />}
        </View>
    );
}

/** A full-width amber strip below a header, for a fault during a session. */
export function Banner({
    message,
    icon = TriangleAlert,
}: {
    message: string;
    icon?: LucideIcon;
}): ReactElement {
    // `message` can hold a running time, which must not be spoken every second.
    const [initialMessage] = useState(message);
    useAnnouncement(initialMessage);

    return (
        <HStack role="alert" gap={2} style={styles.banner}>
            <Icon icon={icon} size={18} color="onAccent" />
            <Text variant="label" color="onAccent" isTabular>
                {message}
            </Text>
        </HStack>
    );
}
