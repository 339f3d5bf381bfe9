import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '../feedback/use-announcement';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const styles = StyleSheet.create((theme) => ({
    text: { paddingHorizontal: theme.space(1) },
}));

export interface FieldFrameProps {
    label?: string;
    hint?: string;
    /** Replaces `hint`. */
    error?: string;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
    useAnnouncement(message);
    if (!message) return null;
    return (
        <Text role="alert" variant="detail" color="danger" style={styles.text}>
            {message}
        </Text>
    );
}

export function FieldFrame({
    label,
    hint,
    error,
    children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
    return (
        <VStack gap={1.5}>
            {label !== undefined && (
                <Text variant="label" color="textMuted" style={styles.text}>
                    {label}
                </Text>
            )}
            {children}
            <FieldError message={error} />
            {hint !== undefined && !error && (
                <Text variant="caption" color="textMuted" style={styles.text}>
                    {hint}
                </Text>
            )}
        </VStack>
    );
}
