import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Limb } from '@/metrics/types';
import type { Entitlement } from '@/services/billing/types';
import type { PlatformName } from '@/services/lifecycle/types';
import type { PermissionStatus, Unsubscribe } from '@/services/types';

import type { GpsSignal } from '../simulator/gps-receiver';
import type { GirthContact } from '../simulator/heart-rate-sensor';
import type { ScenarioName } from '../simulator/scenarios';

export type SensorSlot = 'girth' | Limb;

/** The conditions of the simulated phone and its surroundings. Every fake reads them live. */
export interface FakeSettings {
    scenario: ScenarioName;
    /** Simulated seconds per real second in the running app; 0 pauses the clock. */
    clockSpeed: number;
    platform: PlatformName;
    isForeground: boolean;
    /** The sensors of the first kit that are switched off. */
    offSensors: SensorSlot[];
    girthContact: GirthContact;
    /** Motion streams above 104 Hz lose a fifth of their notifications. */
    isBluetoothCongested: boolean;
    isBluetoothOn: boolean;
    gpsSignal: GpsSignal;
    isLocationPrecise: boolean;
    /** A request turns `undetermined` into `granted`, and changes no other status. */
    bluetoothPermission: PermissionStatus;
    locationPermission: PermissionStatus;
    notificationPermission: PermissionStatus;
    isAirplaneMode: boolean;
    /** With `losesResponses`, the server handles each request and the phone sees a failure. */
    serverLink: 'up' | 'unreachable' | 'stalled' | 'losesResponses';
    isStorageFull: boolean;
    billingOutcome: 'success' | 'cancel' | 'refusal' | 'past_due' | 'unavailable';
    /** The subscription of the store account. */
    entitlement: Entitlement | null;
}

export type SettingsStore = StoreApi<FakeSettings>;

const DEFAULT_SETTINGS: FakeSettings = {
    scenario: 'fullWork',
    clockSpeed: 1,
    platform: 'ios',
    isForeground: true,
    offSensors: [],
    girthContact: 'good',
    isBluetoothCongested: false,
    isBluetoothOn: true,
    gpsSignal: 'good',
    isLocationPrecise: true,
    bluetoothPermission: 'granted',
    locationPermission: 'granted',
    notificationPermission: 'undetermined',
    isAirplaneMode: false,
    serverLink: 'up',
    isStorageFull: false,
    billingOutcome: 'success',
    entitlement: null,
};

export function createSettingsStore(overrides: Partial<FakeSettings> = {}): SettingsStore {
    return createStore<FakeSettings>(() => ({ ...DEFAULT_SETTINGS, ...overrides }));
}

/** Calls `listener` whenever the result of `select` changes. */
export function subscribeToSetting<Value>(
    settings: SettingsStore,
    select: (state: FakeSettings) => Value,
    listener: (value: Value) => void,
): Unsubscribe {
    return settings.subscribe((state, previousState) => {
        if (select(state) !== select(previousState)) listener(select(state));
    });
}

export function answerPermissionRequest(
    settings: SettingsStore,
    key: 'bluetoothPermission' | 'locationPermission' | 'notificationPermission',
): PermissionStatus {
    if (settings.getState()[key] === 'undetermined') settings.setState({ [key]: 'granted' });
    return settings.getState()[key];
}
