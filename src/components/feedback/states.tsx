import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../buttons/button';
import { Icon } from '../primitives/icon';
import { VStack } from '../primitives/stack';
import { Text } from '../primitives/text';
import type { Action } from './notice';
import { Spinner } from './spinner';

const styles = StyleSheet.create((theme) => ({
    state: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: theme.space(6),
        paddingHorizontal: theme.space(6),
        paddingVertical: theme.space(8),
    },
    iconCircle: {
        marginBottom: theme.space(2),
        padding: theme.space(4.5),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));

interface EmptyStateProps {
    title: string;
    message?: string;
    icon?: LucideIcon;
    action?: Action & { icon?: LucideIcon };
    secondaryAction?: Action;
}

/** Fills the remaining space of a screen or card. */
export function EmptyState({
    title,
    message,
    icon,
    action,
    secondaryAction,
}: EmptyStateProps): ReactElement {
    return (
        <View style={styles.state}>
            <VStack gap={2} align="center">
                {icon && (
                    <View style={styles.iconCircle}>
                        <Icon icon={icon} size={28} />
                    </View>
                )}
                <Text role="heading" variant="section" align="center">
                    {title}
                </Text>
                {message !== undefined && (
                    <Text color="textMuted" align="center">
                        {message}
                    </Text>
                )}
            </VStack>
            {(action ?? secondaryAction) && (
                <VStack gap={2}>
                    {action && <Button size="large" {...action} />}
                    {secondaryAction && <Button variant="plain" {...secondaryAction} />}
                </VStack>
            )}
        </View>
    );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
    return (
        <View style={styles.state}>
            <Spinner size="large" />
            {message !== undefined && (
                <Text color="textMuted" align="center">
                    {message}
                </Text>
            )}
        </View>
    );
}

interface FailureStateProps {
    title?: string;
    message?: string;
    onRetry?: () => void;
}

function FailureState({
    kind,
    title,
    message,
    onRetry,
}: FailureStateProps & { kind: 'error' | 'offline' }): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon={kind === 'offline' ? CloudOff : CircleAlert}
            title={title ?? t(`states.${kind}Title`)}
            message={message ?? t(`states.${kind}Message`)}
            action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
        />
    );
}

export function ErrorState(props: FailureStateProps): ReactElement {
    return <FailureState kind="error" {...props} />;
}

export function OfflineState(props: FailureStateProps): ReactElement {
    return <FailureState kind="offline" {...props} />;
}
