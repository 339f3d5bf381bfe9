import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SegmentedControl, Text, VStack } from '@/components';

import { FaultsTab } from './faults-tab';
import { HorseTab } from './horse-tab';
import { LoginsTab } from './logins-tab';
import { OutputTab } from './output-tab';
import { PhoneTab } from './phone-tab';

const TABS = [
    { label: 'Horse', Content: HorseTab },
    { label: 'Faults', Content: FaultsTab },
    { label: 'Phone', Content: PhoneTab },
    { label: 'Logins', Content: LoginsTab },
    { label: 'Output', Content: OutputTab },
];

const styles = StyleSheet.create((theme) => ({
    panel: { width: 440, flexShrink: 1, height: '100%', maxHeight: 860, gap: theme.space(4) },
}));

export function Panel(): ReactElement {
    const isSignedIn = firstlotDev.runtime.account.store.getState().user !== null;
    const [tabIndex, setTabIndex] = useState(() =>
        isSignedIn ? 0 : TABS.findIndex((tab) => tab.Content === LoginsTab),
    );
    const { Content } = TABS[tabIndex];

    return (
        <View role="complementary" aria-label="Simulator" style={styles.panel}>
            <Text variant="heading">Simulator</Text>
            <SegmentedControl
                label="Simulator section"
                isTabList
                options={TABS.map(({ label }, value) => ({ value, label }))}
                value={tabIndex}
                onChange={setTabIndex}
            />
            <ScrollView>
                <VStack gap={5}>
                    <Content />
                </VStack>
            </ScrollView>
        </View>
    );
}
