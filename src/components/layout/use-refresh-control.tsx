import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

/** The `refreshControl` of a scroll view or list. It spins until `onRefresh` settles. */
export function useRefreshControl(
    onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
    const { theme } = useUnistyles();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (onRefresh === undefined) return undefined;
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => {
                setIsRefreshing(true);
                void onRefresh().finally(() => setIsRefreshing(false));
            }}
            tintColor={theme.colors.textMuted}
        />
    );
}
