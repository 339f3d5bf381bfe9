import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { TextVariant } from '@/theme/tokens';

import { HStack, VStack } from '../primitives/stack';
import { Text } from '../primitives/text';

const MAX_SHORT_TITLE_LENGTH = 24;

const styles = StyleSheet.create((theme) => ({
    page: { paddingHorizontal: theme.space(1) },
    section: {
        paddingHorizontal: theme.space(1),
        paddingTop: theme.space(4),
        paddingBottom: theme.space(1),
    },
    titles: { flexGrow: 1, flexShrink: 1 },
}));

/** A long title is set in smaller type, so that all of it shows in about two lines. */
export function isLongTitle(title: string): boolean {
    return title.length > MAX_SHORT_TITLE_LENGTH;
}

export function getPageTitleVariant(title: string): TextVariant {
    return isLongTitle(title) ? 'section' : 'heading';
}

interface HeadingProps {
    title: string;
    subtitle?: string;
    right?: ReactNode;
}

function Heading({
    title,
    subtitle,
    right,
    variant,
}: HeadingProps & { variant: TextVariant }): ReactElement {
    return (
        <HStack gap={3}>
            <VStack style={styles.titles}>
                <Text role="heading" variant={variant}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="detail" color="textMuted">
                        {subtitle}
                    </Text>
                ) : null}
            </VStack>
            {right}
        </HStack>
    );
}

/** The large title at the top of a screen's content. */
export function PageHeading(props: HeadingProps): ReactElement {
    return (
        <VStack style={styles.page}>
            <Heading variant={getPageTitleVariant(props.title)} {...props} />
        </VStack>
    );
}

/** A title between cards. */
export function SectionHeading(props: HeadingProps): ReactElement {
    return (
        <VStack style={styles.section}>
            <Heading variant="section" {...props} />
        </VStack>
    );
}

/** A title inside a card. */
export function CardHeading(props: HeadingProps): ReactElement {
    return <Heading variant="cardTitle" {...props} />;
}
