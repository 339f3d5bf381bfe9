import { createStore } from 'zustand/vanilla';

import { createFakeServices } from '@dev/fakes';

import { addDays } from '@/metrics/dates';
import { createEmitter } from '@/services/emitter';
import { createPreferencesStore } from '@/stores/preferences';

import { startAlerts } from './start-alerts';

const TODAY = '2027-01-10';
const HORSE = { id: 'horse', name: 'Ironbark', isHistoryVisible: true };

const createWorkload = (lastWeekLoad) =>
    Array.from({ length: 28 }, (_, index) => ({
        localDate: addDays(TODAY, index - 27),
        load: index < 21 ? 30 : lastWeekLoad,
        symmetryIndex: null,
    }));
const createFlagged = (id) => ({ id, localDate: TODAY, load: 0, symmetryIndex: 20 });
const STEADY = createWorkload(30);
const OVERLOADED = createWorkload(60);

async function startWithWorkload(initialWorkload) {
    const services = createFakeServices();
    const preferences = createPreferencesStore(services.storage);
    const changes = createEmitter();
    let workload;
    const repository = {
        subscribe: changes.subscribe,
        list: () => [HORSE],
        getRecentHistory: () => ({ workload }),
        getServerRecords: () => ({ getMetadata: () => ({ isHistoryComplete: true }) }),
    };
    const store = createStore(() => ({
        current: { repository, choices: createStore(() => ({})) },
        contexts: [],
    }));
    startAlerts({ services, stables: { store }, preferences });

    async function setWorkloads(...workloads) {
        for (workload of workloads) {
            changes.emit();
            await services.clock.advanceAsync(2000);
        }
    }
    await setWorkloads(initialWorkload);
    const getLog = () => services.outputLog.getState();
    const getAlertIds = () => getLog().notifications.map(({ id }) => id);
    return { preferences, store, setWorkloads, getLog, getAlertIds };
}

test('a ratio that turns red alerts once', async () => {
    const { setWorkloads, getAlertIds } = await startWithWorkload(STEADY);
    await setWorkloads(OVERLOADED, createWorkload(70));

    expect(getAlertIds()).toEqual(['acwr:horse']);
});

test('a ratio that leaves the red and returns alerts again', async () => {
    const { setWorkloads, getAlertIds } = await startWithWorkload(STEADY);
    await setWorkloads(OVERLOADED, STEADY, OVERLOADED);

    expect(getAlertIds()).toHaveLength(2);
});

test('conditions that predate the first sync do not alert', async () => {
    const { setWorkloads, getAlertIds } = await startWithWorkload(OVERLOADED);
    await setWorkloads(OVERLOADED);

    expect(getAlertIds()).toEqual([]);
});

test('a flagged session does not alert again when a later one is deleted', async () => {
    const { setWorkloads, getAlertIds } = await startWithWorkload([]);
    const [first, second] = ['first', 'second'].map(createFlagged);
    await setWorkloads([first], [first, second], [first]);

    expect(getAlertIds()).toEqual(['symmetry:horse:first', 'symmetry:horse:second']);
});

test('each kind of alert has its own switch', async () => {
    const { preferences, setWorkloads, getAlertIds } = await startWithWorkload(STEADY);
    preferences.setState({ isAcwrAlertEnabled: false });
    await setWorkloads([...OVERLOADED, createFlagged('session')]);

    expect(getAlertIds()).toEqual(['symmetry:horse:session']);
});

test('the reminder follows its time', async () => {
    const { preferences, getLog } = await startWithWorkload([]);
    preferences.setState({ isReminderEnabled: true });
    preferences.setState({ reminderTime: { hour: 4, minute: 30 } });

    expect(getLog().scheduledNotifications.map(({ trigger }) => trigger)).toEqual([
        { kind: 'daily', hour: 4, minute: 30 },
    ]);
});

test('signing out cancels the reminder', async () => {
    const { preferences, store, getLog } = await startWithWorkload([]);
    preferences.setState({ isReminderEnabled: true });
    store.setState({ current: null });

    expect(getLog().scheduledNotifications).toEqual([]);
});
