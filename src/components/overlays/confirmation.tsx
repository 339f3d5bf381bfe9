import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

import { Button } from '../buttons/button';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { useModalRegistration } from './modal-background';
import { useAndroidBack } from './use-android-back';

const styles = StyleSheet.create((theme) => ({
    overlay: { position: 'absolute', inset: 0, justifyContent: 'center', padding: theme.space(6) },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.backdrop },
    dialog: {
        gap: theme.space(6),
        padding: theme.space(6),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
}));

interface ConfirmationOptions {
    title: string;
    /** For a destructive action, names what is lost. */
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
    resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
    confirmation: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
    useConfirmationStore.getState().confirmation?.resolve(isConfirmed);
    useConfirmationStore.setState({ confirmation: null });
}

/** Resolves to false when the user cancels, or when another request replaces this one. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
    settleConfirmation(false);
    Keyboard.dismiss();
    return new Promise((resolve) =>
        useConfirmationStore.setState({ confirmation: { ...options, resolve } }),
    );
}

function ConfirmationDialog({ confirmation }: { confirmation: Confirmation }): ReactElement {
    const { t } = useTranslation();
    const {
        title,
        message,
        confirmLabel,
        cancelLabel = t('actions.cancel'),
        isDestructive,
    } = confirmation;
    const cancelConfirmation = (): void => settleConfirmation(false);
    useAndroidBack(cancelConfirmation);
    useModalRegistration();
    return (
        <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={cancelConfirmation}
            style={styles.overlay}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={cancelConfirmation}
                style={styles.backdrop}
            />
            <View style={styles.dialog}>
                <VStack gap={2}>
                    <Text role="heading" variant="section" align="center">
                        {title}
                    </Text>
                    <Text color="textMuted" align="center">
                        {message}
                    </Text>
                </VStack>
                <VStack gap={2}>
                    <Button
                        size="large"
                        variant={isDestructive ? 'destructive' : 'primary'}
                        label={confirmLabel}
                        onPress={() => settleConfirmation(true)}
                    />
                    <Button
                        size="large"
                        variant="raised"
                        label={cancelLabel}
                        onPress={cancelConfirmation}
                    />
                </VStack>
            </View>
        </View>
    );
}

/** Renders the dialog of `requestConfirmation`. Mounted once, at the root. */
export function ConfirmationHost(): ReactElement | null {
    const confirmation = useConfirmationStore((state) => state.confirmation);
    if (confirmation === null) return null;
    return (
        <Portal>
            <ConfirmationDialog confirmation={confirmation} />
        </Portal>
    );
}
