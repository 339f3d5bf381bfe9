import type { PropsWithChildren, ReactElement } from 'react';

import { Chips, SwitchRow, Text, VStack } from '@/components';

import type { FakeSettings } from '../fakes/settings';
import { useSetting } from './hooks';

type BooleanKey = Extract<keyof FakeSettings, `is${string}`>;

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <VStack gap={2}>
            <Text variant="label" color="textMuted">
                {title}
            </Text>
            {children}
        </VStack>
    );
}

interface SettingChipsProps<Key extends keyof FakeSettings> {
    title: string;
    name: Key;
    options: [value: FakeSettings[Key], label: string][];
}

export function SettingChips<Key extends keyof FakeSettings>({
    title,
    name,
    options,
}: SettingChipsProps<Key>): ReactElement {
    const [selectedValue, setValue] = useSetting(name);
    return (
        <Section title={title}>
            <Chips
                label={title}
                options={options.map(([value, label]) => ({ value, label }))}
                value={selectedValue}
                onChange={setValue}
            />
        </Section>
    );
}

export function SettingSwitch({ title, name }: { title: string; name: BooleanKey }): ReactElement {
    const [value, setValue] = useSetting(name);
    return <SwitchRow title={title} value={value} onChange={setValue} />;
}
