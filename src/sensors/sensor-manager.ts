import omit from 'lodash/omit';
import once from 'lodash/once';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';
import type { CancelTimer } from '@/services/clock/types';
import type { Unsubscribe } from '@/services/types';

import { createBluetoothMonitor } from './bluetooth-monitor';
import { createDeviceDirectory } from './device-directory';
import { createScanner } from './scanner';
import { createSensorDiscovery, type DiscoveryState, type NearbySensor } from './sensor-discovery';
import { createSensorLink, type SensorLink } from './sensor-link';
import { createSensorStream, type SensorListener } from './sensor-streams';
import type { BluetoothAvailability, LinkState, PairedSensor } from './types';

const POLL_INTERVAL_MS = 500;

export type SensorServices = Pick<Services, 'bluetooth' | 'clock' | 'lifecycle' | 'storage'>;

export interface SensorManagerState {
    bluetooth: BluetoothAvailability;
    /** The sensors passed to `connect`, by serial number. */
    links: Record<string, LinkState | undefined>;
}

export interface SensorManager {
    readonly store: StoreApi<SensorManagerState>;
    readonly discoveryStore: StoreApi<DiscoveryState>;
    requestPermission(): Promise<void>;
    /** Keeps `sensor` connected until every caller has released it. */
    connect(sensor: PairedSensor, listener: SensorListener): Unsubscribe;
    /** Lists every nearby sensor in `discoveryStore` until released. */
    startDiscovery(): Unsubscribe;
    /** Advances scanning and reconnection. Call it on events, since timers can be stopped. */
    poll(): void;
}

interface LinkEntry {
    sensor: PairedSensor;
    /** `null` when no driver supports the sensor. */
    link: SensorLink | null;
    listeners: Set<SensorListener>;
}

export function createSensorManager(services: SensorServices): SensorManager {
    const { clock, lifecycle, storage } = services;
    const store = createStore<SensorManagerState>(() => ({ bluetooth: 'unknown', links: {} }));
    const directory = createDeviceDirectory(storage);
    const discovery = createSensorDiscovery(services, directory);
    const scanner = createScanner(services, discovery.addAdvertisement);
    const monitor = createBluetoothMonitor(services, (bluetooth) => {
        store.setState({ bluetooth });
        poll();
    });
    const entries = new Map<string, LinkEntry>();
    let discoveryCount = 0;
    let cancelPollTimer: CancelTimer | null = null;

    function isBluetoothAvailable(): boolean {
        return store.getState().bluetooth === 'available';
    }

    function shouldInspect({ deviceId, model, serialNumber }: NearbySensor): boolean {
        if (discoveryCount > 0) {
            // On Android, a second connection to a device cancels the first.
            return ![...entries.keys()].some((key) => directory.getDeviceId(key) === deviceId);
        }
        const isUnidentified = serialNumber === null && !directory.hasDeviceId(deviceId);
        return (
            isUnidentified &&
            [...entries.values()].some(
                ({ sensor, link }) => sensor.model === model && link?.needsScan(),
            )
        );
    }

    function poll(): void {
        let needsScan = discoveryCount > 0;
        for (const { link } of entries.values()) {
            link?.poll();
            needsScan ||= link?.needsScan() ?? false;
        }
        const shouldScan = needsScan && isBluetoothAvailable();
        scanner.setScanning(shouldScan);
        if (shouldScan) {
            discovery.poll(shouldInspect);
        } else {
            discovery.clear();
        }
    }

    function handleDemandChange(): void {
        if (entries.size === 0 && discoveryCount === 0) {
            cancelPollTimer?.();
            cancelPollTimer = null;
        } else if (!cancelPollTimer) {
            cancelPollTimer = clock.setInterval(poll, POLL_INTERVAL_MS);
            void monitor.refreshPermission();
        }
        poll();
    }

    function updateLinkState(serialNumber: string, change: Partial<LinkState>): void {
        const { links } = store.getState();
        const state = {
            isConnected: false,
            batteryPercent: null,
            ...links[serialNumber],
            ...change,
        };
        store.setState({ links: { ...links, [serialNumber]: state } });
    }

    function createEntry(sensor: PairedSensor): LinkEntry {
        const { serialNumber } = sensor;
        const listeners = new Set<SensorListener>();
        const stream = createSensorStream(sensor, clock, {
            onHeartRate: (value) => listeners.forEach((listener) => listener.onHeartRate?.(value)),
            onMotion: (block) => listeners.forEach((listener) => listener.onMotion?.(block)),
        });
        const link =
            stream &&
            createSensorLink(services, {
                stream,
                getDeviceId: () =>
                    isBluetoothAvailable() ? directory.getDeviceId(serialNumber) : null,
                onStateChange(change) {
                    if (listeners.size > 0) {
                        updateLinkState(serialNumber, change);
                    }
                },
            });
        return { sensor, link, listeners };
    }

    function connect(sensor: PairedSensor, listener: SensorListener): Unsubscribe {
        const { serialNumber } = sensor;
        const entry = entries.get(serialNumber) ?? createEntry(sensor);
        entries.set(serialNumber, entry);
        entry.listeners.add(listener);
        handleDemandChange();

        return once(() => {
            entry.listeners.delete(listener);
            if (entry.listeners.size === 0) {
                entries.delete(serialNumber);
                entry.link?.close();
                store.setState(({ links }) => ({ links: omit(links, [serialNumber]) }));
                handleDemandChange();
            }
        });
    }

    function startDiscovery(): Unsubscribe {
        discoveryCount += 1;
        handleDemandChange();
        return once(() => {
            discoveryCount -= 1;
            handleDemandChange();
        });
    }

    // The user may return from the system settings with a changed permission.
    lifecycle.onForegroundChange((isForeground) => {
        if (isForeground && cancelPollTimer) {
            void monitor.refreshPermission();
        }
    });

    return {
        store,
        discoveryStore: discovery.store,
        requestPermission: monitor.requestPermission,
        connect,
        startDiscovery,
        poll,
    };
}
