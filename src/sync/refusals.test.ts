import { createErrorResponse } from '@dev/in-memory-server';
import { buildHorse, TEST_STABLE } from '@dev/in-memory-server/records';
import { createSyncedDevice } from '@dev/testing/test-device';

/** Returns a device whose new horse was refused with `code`, and a server that now accepts it. */
async function setUpRefusal(status, code) {
    const { device, server } = await createSyncedDevice({
        records: { horses: [buildHorse({ id: 'a' })] },
    });
    server.intercept = ({ route }) =>
        route === 'POST /horses' ? createErrorResponse(status, code) : undefined;
    const id = device.stable.actions.createHorse({ name: 'Ace' });
    await device.sync();
    server.intercept = null;
    return { device, server, isAccepted: () => server.records.get('horses', id) !== null };
}

test('a refused horse is not sent again while nothing has changed', async () => {
    const { device, isAccepted } = await setUpRefusal(409, 'horse_limit_reached');

    await device.sync();

    expect(isAccepted()).toBe(false);
});

test('a horse refused for the limit is sent after a change of plan', async () => {
    const { device, isAccepted } = await setUpRefusal(409, 'horse_limit_reached');
    const entitlement = { plan: 'medium', planStatus: 'active', horseLimit: 30 };
    const path = { id: TEST_STABLE.id };
    await device.runtime.api.PATCH('/stables/{id}', { params: { path }, body: { entitlement } });

    await device.sync();

    expect(isAccepted()).toBe(true);
});

test('a horse refused for its name is sent after another phone deletes a horse', async () => {
    const { device, server, isAccepted } = await setUpRefusal(409, 'duplicate_name');
    server.records.remove('horses', 'a');

    await device.sync();

    expect(isAccepted()).toBe(true);
});

test('a change refused after a revocation is sent when the member rejoins', async () => {
    const { device, isAccepted } = await setUpRefusal(403, 'membership_revoked');
    device.stable.repository.clearServerRecords();

    await device.sync();

    expect(isAccepted()).toBe(true);
});
