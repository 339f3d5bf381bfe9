import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChildHeader, TabHeader, type ChildHeaderProps } from './headers';
import { PageHeading } from './headings';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';

interface ScreenProps extends ScreenContentProps, ChildHeaderProps {
    /** Replaces the default header, for example with an `AccentHeader`. */
    header?: ReactNode;
}

/** A pushed screen: back button, centred title and scrolling content. */
export function Screen({
    title,
    right,
    navigation,
    onBack,
    header,
    ...contentProps
}: ScreenProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <ScreenFrame
            header={
                header ?? (
                    <ChildHeader
                        title={title}
                        right={right}
                        navigation={navigation}
                        onBack={onBack}
                    />
                )
            }
            bottomInset={insets.bottom}
            {...contentProps}
        />
    );
}

interface TabScreenProps extends ScreenContentProps {
    title: string;
    right?: ReactNode;
}

/** A tab's root screen. The tab bar covers the bottom inset. */
export function TabScreen({ title, right, ...contentProps }: TabScreenProps): ReactElement {
    return (
        <ScreenFrame
            header={<TabHeader title={title} right={right} />}
            bottomInset={0}
            {...contentProps}
        />
    );
}

interface EditorScreenProps extends Omit<ScreenProps, 'header' | 'isScrollable'> {
    title: string;
    subtitle?: string;
}

/** A form: close button, large title and fields. */
export function EditorScreen({
    title,
    subtitle,
    children,
    ...screenProps
}: EditorScreenProps): ReactElement {
    return (
        <Screen navigation="close" gap={5} {...screenProps}>
            <PageHeading title={title} subtitle={subtitle} />
            {children}
        </Screen>
    );
}
