import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, Card, Chips, HStack, Metric, MetricGrid } from '@/components';

import type { HorseState } from '../simulator/horse';
import { SCENARIOS, type ScenarioName } from '../simulator/scenarios';
import { usePolledValue, useSetting } from './hooks';
import { PlaybackSection } from './playback-section';
import { Section, SettingChips } from './setting-controls';

const SCENARIO_OPTIONS = Object.entries(SCENARIOS).map(([name, { label }]) => ({
    value: name as ScenarioName,
    label,
}));
const DAY_MS = 86_400_000;

function getHorseState(): HorseState {
    return firstlotDev.services.horses[0].getState();
}

function formatClockDate(): string {
    const date = new Date(firstlotDev.services.clock.getWallTimeMs());
    return date.toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });
}

function setWallTime(wallTimeMs: number): void {
    firstlotDev.setDate(new Date(wallTimeMs).toISOString());
}

function GroundTruth(): ReactElement {
    const { speedMs, bpm } = usePolledValue(getHorseState);
    return (
        <Card variant="tile">
            <MetricGrid columnCount={2}>
                <Metric size="small" label="True speed" value={speedMs.toFixed(1)} unit="m/s" />
                <Metric size="small" label="True pulse" value={bpm.toFixed(0)} unit="bpm" />
            </MetricGrid>
        </Card>
    );
}

function ScenarioSection(): ReactElement {
    const [scenario, setScenario] = useSetting('scenario');
    const isRaceLoaded = useStore(firstlotDev.devState, (state) => state.raceRunner !== null);

    return (
        <Section title="Scenario of the next session">
            <Chips
                label="Scenario"
                options={SCENARIO_OPTIONS}
                value={isRaceLoaded ? null : scenario}
                onChange={(name) => {
                    firstlotDev.clearPlayback();
                    setScenario(name);
                }}
            />
        </Section>
    );
}

function TimeSection(): ReactElement {
    const { clock } = firstlotDev.services;
    const actions = {
        '+30 s': () => void firstlotDev.advanceClock(30_000),
        '+4 min': () => void firstlotDev.advanceClock(240_000),
        'Next day': () => setWallTime(clock.getWallTimeMs() + DAY_MS),
        'Real time': () => setWallTime(Date.now()),
    };

    return (
        <Section title={usePolledValue(formatClockDate)}>
            <HStack gap={1.5} isWrapping>
                {Object.entries(actions).map(([label, onPress]) => (
                    <Button
                        key={label}
                        label={label}
                        size="small"
                        variant="secondary"
                        onPress={onPress}
                    />
                ))}
            </HStack>
        </Section>
    );
}

export function HorseTab(): ReactElement {
    return (
        <>
            <GroundTruth />
            <ScenarioSection />
            <SettingChips
                title="Clock speed"
                name="clockSpeed"
                options={[0, 1, 2, 5, 10, 20].map((speed) => [
                    speed,
                    speed ? `${speed}×` : 'Paused',
                ])}
            />
            <TimeSection />
            <PlaybackSection />
        </>
    );
}
