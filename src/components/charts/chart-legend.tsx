import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/tokens';

import { HStack } from '../primitives/stack';
import { Text } from '../primitives/text';

/** Names each series in its colour. */
export function ChartLegend({
    items,
}: {
    items: { label: string; color: ColorName }[];
}): ReactElement {
    return (
        <HStack gap={3} isWrapping>
            {items.map(({ label, color }) => (
                <Text key={color} variant="label" color={color}>
                    {label}
                </Text>
            ))}
        </HStack>
    );
}
