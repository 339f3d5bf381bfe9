import Activity from 'lucide-react-native/icons/activity';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, Text } from '@/components';
import type { Limb } from '@/metrics/types';
import type { SensorType } from '@/sensors/types';

const styles = StyleSheet.create((theme) => ({
    mark: {
        width: theme.size.target,
        height: theme.size.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));

/** A disc with the sensor's limb, or the icon of its type. */
export function SensorMark({ type, limb }: { type: SensorType; limb?: Limb | null }): ReactElement {
    return (
        <View style={styles.mark}>
            {limb ? (
                <Text variant="label">{limb}</Text>
            ) : (
                <Icon
                    icon={type === 'hr' ? HeartPulse : Activity}
                    color={type === 'hr' ? 'heartRate' : 'chartPrimary'}
                />
            )}
        </View>
    );
}
