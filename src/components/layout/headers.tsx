import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '../buttons/icon-button';
import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import { goBack } from './go-back';
import { getPageTitleVariant, isLongTitle } from './headings';

const styles = StyleSheet.create((theme) => ({
    bar: (topInset: number, isAccent: boolean) => ({
        paddingTop: topInset + theme.space(isAccent ? 3 : 2),
        paddingBottom: theme.space(isAccent ? 3 : 2),
        paddingHorizontal: theme.gutter,
        gap: theme.space(3),
        backgroundColor: isAccent ? theme.colors.accent : theme.colors.background,
    }),
    row: { minHeight: theme.size.target },
    largeTitles: { paddingBottom: theme.space(1) },
    slot: { minWidth: theme.size.target },
}));

function HeaderBar({
    isAccent = false,
    children,
}: PropsWithChildren<{ isAccent?: boolean }>): ReactElement {
    const insets = useSafeAreaInsets();
    return <View style={styles.bar(insets.top, isAccent)}>{children}</View>;
}

interface HeaderProps {
    title?: string;
    right?: ReactNode;
}

export function TabHeader({ title, right }: HeaderProps): ReactElement {
    return (
        <HeaderBar>
            <HStack gap={3} justify="space-between" style={styles.row}>
                <Text role="heading" variant="title" numberOfLines={1}>
                    {title}
                </Text>
                <HStack gap={2}>{right}</HStack>
            </HStack>
        </HeaderBar>
    );
}

export interface ChildHeaderProps extends HeaderProps {
    /** `close` marks an editor. */
    navigation?: 'back' | 'close' | 'none';
    onBack?: () => void;
}

export function ChildHeader({
    title,
    right,
    navigation = 'back',
    onBack = goBack,
}: ChildHeaderProps): ReactElement {
    const { t } = useTranslation();
    return (
        <HeaderBar>
            <HStack gap={3} justify="space-between" style={styles.row}>
                <View style={styles.slot}>
                    {navigation !== 'none' && (
                        <IconButton
                            icon={navigation === 'close' ? X : ChevronLeft}
                            label={t(`actions.${navigation}`)}
                            onPress={onBack}
                        />
                    )}
                </View>
                {title !== undefined && (
                    <Text
                        role="heading"
                        variant={isLongTitle(title) ? 'label' : 'figureSmall'}
                        isTabular={false}
                        align="center"
                    >
                        {title}
                    </Text>
                )}
                <HStack gap={2} justify="flex-end" style={styles.slot}>
                    {right}
                </HStack>
            </HStack>
        </HeaderBar>
    );
}

interface AccentHeaderProps extends HeaderProps {
    title: string;
    subtitle?: string;
    /** Sets a large title below the buttons instead of a small one between them. */
    isLarge?: boolean;
    /** Replaces the back button with a minimise button that has this label. */
    minimiseLabel?: string;
    onBack?: () => void;
}

/** The block behind the status bar that marks live state and reports. */
export function AccentHeader({
    title,
    subtitle,
    right,
    isLarge = false,
    minimiseLabel,
    onBack = goBack,
}: AccentHeaderProps): ReactElement {
    const { t } = useTranslation();
    const isFocused = useIsFocused();
    const compactVariant = isLongTitle(title) ? 'labelNarrow' : 'section';
    const titles = (
        <VStack isFlexible={!isLarge} style={isLarge && styles.largeTitles}>
            <Text
                role="heading"
                variant={isLarge ? getPageTitleVariant(title) : compactVariant}
                color="onAccent"
            >
                {title}
            </Text>
            {subtitle !== undefined && (
                <Text variant={isLarge ? 'bodyMedium' : 'detail'} color="onAccent">
                    {subtitle}
                </Text>
            )}
        </VStack>
    );
    return (
        <HeaderBar isAccent>
            {isFocused && <StatusBar style="dark" />}
            <HStack gap={3} justify="space-between">
                <IconButton
                    variant="onAccent"
                    targetSize="riderTarget"
                    icon={minimiseLabel ? ChevronDown : ChevronLeft}
                    label={minimiseLabel ?? t('actions.back')}
                    onPress={onBack}
                />
                {!isLarge && titles}
                <HStack gap={2}>{right}</HStack>
            </HStack>
            {isLarge && titles}
        </HeaderBar>
    );
}
