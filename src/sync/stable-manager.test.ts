import { createErrorResponse } from '@dev/in-memory-server';
import { buildHorse, TEST_USER } from '@dev/in-memory-server/records';
import { createSyncedDevice, TEST_CREDENTIALS } from '@dev/testing/test-device';

import { getAccountStatus } from '@/account/account-store';
import { listScopes } from '@/storage/scopes';

const RECORDS = { horses: [buildHorse({ id: 'a' })] };

const getStatus = (device) => getAccountStatus(device.runtime.account.store.getState());

async function setUpPendingRecording() {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    device.setOnline(false);
    const id = device.enqueueRecording('a');
    return { device, server, id, account: device.runtime.account, stable: device.stable };
}

test('a signed-in user launches offline into their stable', async () => {
    const { device } = await setUpPendingRecording();

    device.relaunch();

    expect(getStatus(device)).toBe('ready');
    expect(device.stable.repository.list('horses')).toHaveLength(1);
});

test('a 401 signs out, and the outbox is sent after the next sign-in', async () => {
    const { device, server, id } = await setUpPendingRecording();
    server.intercept = () => createErrorResponse(401, 'unauthorized');
    device.setOnline(true);
    await device.sync().catch(() => {});
    expect(getStatus(device)).toBe('signedOut');

    server.intercept = null;
    await device.signIn();

    expect(server.records.get('sessions', id)).not.toBeNull();
});

test('signing out removes the server records and keeps the outbox', async () => {
    const { account, stable } = await setUpPendingRecording();

    await account.signOut();

    expect(stable.repository.list('horses')).toEqual([]);
    expect(stable.repository.outbox.list()).toHaveLength(1);
});

test("another user neither sees nor sends the first user's outbox", async () => {
    const { device, server, account, id } = await setUpPendingRecording();
    await account.signOut();
    const otherLogin = {
        token: 'other',
        user: { ...TEST_USER, id: 'other' },
        memberships: server.memberships,
    };
    server.intercept = ({ route }) =>
        route === 'POST /auth/login' ? Response.json(otherLogin) : undefined;
    device.setOnline(true);

    await device.signIn(TEST_CREDENTIALS);

    expect(device.stable.repository.get('sessions', id)).toBeNull();
    expect(server.records.get('sessions', id)).toBeNull();
});

test('a revoked member loses the records and still sends a recording', async () => {
    const { device, server, account, stable, id } = await setUpPendingRecording();
    server.memberships = [];
    server.intercept = ({ route }) =>
        route === 'GET /sync' ? createErrorResponse(403, 'membership_revoked') : undefined;
    device.setOnline(true);

    await account.refresh();
    await stable.syncEngine.syncNow();

    expect(getStatus(device)).toBe('needsStable');
    expect(stable.repository.list('horses')).toEqual([]);
    expect(server.records.get('sessions', id)).not.toBeNull();
});

test('a recording sent after a revocation does not stay on the phone', async () => {
    const { device, server, account, stable, id } = await setUpPendingRecording();
    server.memberships = [];
    account.store.setState({ memberships: [], stableId: null });
    device.setOnline(true);

    await stable.syncEngine.syncNow();

    expect(stable.repository.get('sessions', id)).toBeNull();
});

test('the outbox of a stable that is not on screen is sent too', async () => {
    const { device, server, account, stable, id } = await setUpPendingRecording();
    const memberships = [...server.memberships, { ...server.memberships[0], stableId: 'second' }];
    account.store.setState({ memberships });
    account.switchStable('second');

    device.setOnline(true);
    await new Promise((resolve) => stable.repository.subscribe(resolve));

    expect(server.records.get('sessions', id)).not.toBeNull();
});

test('deleting the account removes its data from the phone', async () => {
    const { device, server, account } = await setUpPendingRecording();
    server.intercept = ({ route }) =>
        route === 'POST /sessions' ? createErrorResponse(503, 'service_unavailable') : undefined;
    device.setOnline(true);

    await account.deleteAccount();

    const { storage } = device.services;
    expect(listScopes(storage)).toEqual([]);
    expect(storage.open('outbox.user.stable').getKeys()).toEqual([]);
});

test('the app launches into its stable on a full disk', async () => {
    const { device } = await setUpPendingRecording();
    device.services.settings.setState({ isStorageFull: true });

    device.relaunch();

    expect(device.stable.repository.getRecentHistory('a').workload).toHaveLength(1);
});
