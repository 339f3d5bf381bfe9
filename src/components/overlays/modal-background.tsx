import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

const styles = StyleSheet.create({ background: { flex: 1 } });

const useModalStore = create(() => ({ openCount: 0 }));

/** Hides the `ModalBackground` from screen readers while the calling component is mounted. */
export function useModalRegistration(): void {
    useEffect(() => {
        useModalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
        return () => useModalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
    }, []);
}

/** Wraps the screens. `aria-modal` hides only a view's siblings, and only on iOS. */
export function ModalBackground({ children }: PropsWithChildren): ReactElement {
    const isCovered = useModalStore(({ openCount }) => openCount > 0);

    return (
        <View
            collapsable={false}
            accessibilityElementsHidden={isCovered}
            importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
            style={styles.background}
        >
            {children}
        </View>
    );
}
