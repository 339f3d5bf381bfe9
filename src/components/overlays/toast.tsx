import uniqueId from 'lodash/uniqueId';
import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { create } from 'zustand';

import { useAnnouncement } from '../feedback/use-announcement';
import { Text } from '../primitives/text';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar or a footer button. */
const BOTTOM_OFFSET = 84;

const useToastStore = create<{ toast: { id: string; message: string } | null }>(() => ({
    toast: null,
}));

export function showToast(message: string): void {
    useToastStore.setState({ toast: { id: uniqueId(), message } });
}

function dismissToast(): void {
    useToastStore.setState({ toast: null });
}

/** Renders the message of `showToast`. Mounted once, at the root. */
export function ToastHost(): ReactElement | null {
    const toast = useToastStore((state) => state.toast);
    const { theme } = useUnistyles();
    const insets = useSafeAreaInsets();
    useAnnouncement(toast?.message);
    if (toast === null) return null;
    return (
        <Portal key={toast.id}>
            <Snackbar
                visible
                duration={TOAST_DURATION_MS}
                onDismiss={dismissToast}
                pointerEvents="none"
                wrapperStyle={{ bottom: BOTTOM_OFFSET, paddingBottom: insets.bottom }}
                style={{
                    marginHorizontal: theme.gutter,
                    borderRadius: theme.radius.tile,
                    backgroundColor: theme.colors.surfaceRaised,
                }}
            >
                <Text role="status" variant="label" align="center">
                    {toast.message}
                </Text>
            </Snackbar>
        </Portal>
    );
}
