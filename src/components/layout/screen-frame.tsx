import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { useRefreshControl } from './use-refresh-control';

/** Room below scrolling content for a floating action button. */
export const FLOATING_ACTION_CLEARANCE = 88;
/** Room between a focused input and the keyboard or footer, for the input's error. */
const FOCUSED_INPUT_CLEARANCE = 48;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.background },
    body: { flex: 1 },
    content: (paddingBottom: number, gap: number) => ({
        flexGrow: 1,
        gap: theme.space(gap),
        paddingHorizontal: theme.gutter,
        paddingTop: theme.space(2),
        paddingBottom: paddingBottom + theme.space(4),
    }),
    footer: (bottomInset: number) => ({
        gap: theme.space(2),
        paddingHorizontal: theme.gutter,
        paddingTop: theme.space(2),
        paddingBottom: bottomInset + theme.space(3),
        backgroundColor: theme.colors.background,
    }),
    floatingAction: (bottomInset: number) => ({
        position: 'absolute',
        right: theme.gutter,
        bottom: bottomInset + theme.space(4),
        borderRadius: theme.radius.full,
        boxShadow: '0 4px 16px #00000040',
    }),
}));

export interface ScreenContentProps extends PropsWithChildren {
    /** Stays below the content and above the keyboard. */
    footer?: ReactNode;
    floatingAction?: ReactNode;
    /** When false, `children` fill the screen without padding, as a list needs. */
    isScrollable?: boolean;
    /** Between children, in spacing units of 4 points. */
    gap?: number;
    /** Enables pull to refresh. */
    onRefresh?: () => Promise<unknown>;
}

interface ScreenFrameProps extends ScreenContentProps {
    header: ReactNode;
    bottomInset: number;
}

export function ScreenFrame({
    header,
    bottomInset,
    footer,
    floatingAction,
    isScrollable = true,
    gap = 2,
    onRefresh,
    children,
}: ScreenFrameProps): ReactElement {
    const [footerHeight, setFooterHeight] = useState(0);
    const refreshControl = useRefreshControl(onRefresh);
    const bodyInset = footer ? 0 : bottomInset;

    return (
        <View style={styles.screen}>
            {header}
            <View style={styles.body}>
                {isScrollable ? (
                    <KeyboardAwareScrollView
                        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
                        contentContainerStyle={SCROLL_CONTENT_STYLE}
                        keyboardShouldPersistTaps="handled"
                        showsVerticalScrollIndicator={false}
                        refreshControl={refreshControl}
                    >
                        <View
                            style={styles.content(
                                bodyInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0),
                                gap,
                            )}
                        >
                            {children}
                        </View>
                    </KeyboardAwareScrollView>
                ) : (
                    children
                )}
                {floatingAction ? (
                    <View style={styles.floatingAction(bodyInset)}>{floatingAction}</View>
                ) : null}
            </View>
            {footer ? (
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <View
                        style={styles.footer(bottomInset)}
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            ) : null}
        </View>
    );
}
