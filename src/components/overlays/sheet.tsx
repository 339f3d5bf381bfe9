import BottomSheet, {
    BottomSheetScrollView,
    type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
    createContext,
    useEffect,
    useRef,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { CardHeading } from '../layout/headings';
import { useModalRegistration } from './modal-background';
import { useAndroidBack } from './use-android-back';

const ANIMATION_CONFIG = { duration: 220 };
const TOP_CLEARANCE = 48;

/** True inside a `Sheet`, where a text input must move the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

const styles = StyleSheet.create((theme) => ({
    overlay: (isOpen: boolean) => ({
        position: 'absolute',
        inset: 0,
        pointerEvents: isOpen ? 'auto' : 'none',
    }),
    backdrop: (isOpen: boolean) => ({
        flex: 1,
        backgroundColor: isOpen ? theme.colors.backdrop : 'transparent',
    }),
    content: (bottomInset: number) => ({
        gap: theme.space(3),
        paddingHorizontal: theme.gutter,
        paddingBottom: bottomInset + theme.space(4),
    }),
    heading: { paddingLeft: theme.space(2) },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        marginVertical: theme.space(2),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.hairline,
    },
}));

interface SheetProps extends PropsWithChildren {
    isOpen: boolean;
    onClose: () => void;
    title: string;
    subtitle?: string;
}

function SheetHandle(): ReactElement {
    return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
    const { theme } = useUnistyles();
    const { card } = theme.radius;
    return (
        <View
            style={[
                style,
                {
                    backgroundColor: theme.colors.overlay,
                    borderTopLeftRadius: card,
                    borderTopRightRadius: card,
                },
            ]}
        />
    );
}

function SheetPanel({ isOpen, onClose, title, subtitle, children }: SheetProps): ReactElement {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const sheetRef = useRef<BottomSheet>(null);
    useAndroidBack(onClose);
    useModalRegistration();

    useEffect(() => {
        Keyboard.dismiss();
        if (isOpen) {
            sheetRef.current?.expand();
        } else {
            sheetRef.current?.close();
        }
    }, [isOpen]);

    return (
        <View
            role="dialog"
            aria-label={title}
            aria-modal={isOpen}
            aria-hidden={!isOpen}
            onAccessibilityEscape={onClose}
            style={styles.overlay(isOpen)}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={styles.backdrop(isOpen)}
            />
            <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animationConfigs={ANIMATION_CONFIG}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
                enablePanDownToClose
                keyboardBlurBehavior="restore"
                topInset={insets.top + TOP_CLEARANCE}
                onClose={() => isOpen && onClose()}
            >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    <View style={styles.content(insets.bottom)}>
                        <View style={styles.heading}>
                            <CardHeading
                                title={title}
                                subtitle={subtitle}
                                right={
                                    <IconButton
                                        icon={X}
                                        label={t('actions.close')}
                                        onPress={onClose}
                                    />
                                }
                            />
                        </View>
                        <IsInSheetContext value>{children}</IsInSheetContext>
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </View>
    );
}

/**
 * A content-sized bottom sheet. It renders in a portal, so `children` get the app-wide contexts
 * but not those of the screen.
 */
export function Sheet(props: SheetProps): ReactElement | null {
    const { isOpen } = props;
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) setIsMounted(true);

    useEffect(() => {
        if (isOpen || !isMounted) return;
        const timeoutId = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
        return () => clearTimeout(timeoutId);
    }, [isOpen, isMounted]);

    if (!isMounted) return null;
    return (
        <Portal>
            <SheetPanel {...props} />
        </Portal>
    );
}
