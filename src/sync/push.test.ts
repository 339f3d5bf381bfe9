import { createErrorResponse } from '@dev/in-memory-server';
import { buildHorse, buildSession } from '@dev/in-memory-server/records';
import { createSyncedDevice } from '@dev/testing/test-device';

const RECORDS = {
    horses: [buildHorse({ id: 'a' }), buildHorse({ id: 'b' })],
    sessions: [buildSession({ id: 'session', horseId: 'a', localDate: '2027-01-05' })],
};

async function setUpDevice() {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    const { actions, repository } = device.stable;
    const refuseRoute = (route, status, code) => {
        server.intercept = (request) =>
            request.route === route ? createErrorResponse(status, code) : undefined;
    };
    const getWrites = () => server.requests.filter(({ route }) => !route.startsWith('GET'));
    return { device, server, actions, repository, refuseRoute, getWrites };
}

test('an update sends only the fields that differ', async () => {
    const { device, actions, getWrites } = await setUpDevice();

    actions.updateHorse('a', { name: 'Horse a', notes: 'Sore' });
    await device.sync();

    expect(getWrites()).toEqual([{ route: 'PATCH /horses/a', body: { notes: 'Sore' } }]);
});

test.each([
    ['creation', (actions) => actions.createHorse({ name: 'Ace' })],
    ['update', (actions) => (actions.updateHorse('a', { name: 'Ace' }), 'a')],
])('an edit made while the %s is in flight is sent too', async (_kind, makeChange) => {
    const { device, server, actions } = await setUpDevice();
    const id = makeChange(actions);
    server.intercept = () => {
        server.intercept = null;
        actions.updateHorse(id, { notes: 'Sore' });
    };

    await device.sync();

    expect(server.records.get('horses', id)).toMatchObject({ name: 'Ace', notes: 'Sore' });
});

test('an edit after a lost response to the creation reaches the server', async () => {
    const { device, server, actions } = await setUpDevice();
    device.services.settings.setState({ serverLink: 'losesResponses' });
    const id = actions.createHorse({ name: 'Ace' });
    await expect(device.sync()).rejects.toMatchObject({ kind: 'network' });
    device.services.settings.setState({ serverLink: 'up' });

    actions.updateHorse(id, { name: 'King' });
    await device.sync();

    expect(server.records.get('horses', id).name).toBe('King');
});

test('a refused change stays visible and does not block an unrelated one', async () => {
    const { device, server, actions, repository, refuseRoute } = await setUpDevice();
    refuseRoute('POST /horses', 409, 'horse_limit_reached');

    const id = actions.createHorse({ name: 'Ace' });
    const sessionId = device.enqueueRecording('a');
    await device.sync();

    expect(repository.get('horses', id).name).toBe('Ace');
    expect(repository.outbox.find('horses', id).refusal.code).toBe('horse_limit_reached');
    expect(server.records.get('sessions', sessionId)).not.toBeNull();
});

test('an entry that causes a 500 stays pending and does not block the next', async () => {
    const { device, server, actions, repository, refuseRoute } = await setUpDevice();
    refuseRoute('PATCH /horses/a', 500, 'internal_error');

    actions.updateHorse('a', { notes: 'Sore' });
    actions.updateHorse('b', { notes: 'Sound' });

    await expect(device.sync()).rejects.toMatchObject({ kind: 'server' });
    expect(repository.outbox.list()).toMatchObject([{ recordId: 'a', refusal: null }]);
    expect(server.records.get('horses', 'b').notes).toBe('Sound');
});

test("a recording over a proxy's size limit does not block the next change", async () => {
    const { device, server, actions } = await setUpDevice();
    server.intercept = ({ route }) =>
        route === 'POST /sessions' ? new Response('<html></html>', { status: 413 }) : undefined;

    device.enqueueRecording('a');
    actions.updateHorse('b', { notes: 'Sound' });
    await device.sync().catch(() => {});

    expect(server.records.get('horses', 'b').notes).toBe('Sound');
});

test('a 200 with the JSON of a Wi-Fi login page does not remove the entry', async () => {
    const { device, server, actions, repository } = await setUpDevice();
    server.intercept = () => Response.json({ captive: true });

    actions.updateHorse('a', { notes: 'Sore' });
    await device.sync().catch(() => {});

    expect(repository.outbox.list()).toHaveLength(1);
});

test('a default track is sent after the creation of that track', async () => {
    const { device, actions, getWrites } = await setUpDevice();

    actions.updateStable({ name: 'Top Yard' });
    actions.updateStable({
        defaultTrackId: actions.createTrack({ name: 'Hill', surface: 'turf' }),
    });
    await device.sync();

    expect(getWrites().map(({ route }) => route)).toEqual([
        'POST /tracks',
        'PATCH /stables/stable',
    ]);
});

test('an edit that the creation delivered is not sent again', async () => {
    const { device, actions, getWrites } = await setUpDevice();

    actions.updateSession(device.enqueueRecording('a'), { notes: 'Hung left' });
    await device.sync();

    expect(getWrites().map(({ route }) => route)).toEqual(['POST /sessions']);
});

test('a revoked rider can delete a recording that was never accepted', async () => {
    const { device, actions, repository, refuseRoute } = await setUpDevice();
    const id = device.enqueueRecording('a');
    refuseRoute(`DELETE /sessions/${id}`, 403, 'membership_revoked');

    actions.deleteSession(id);
    await device.sync();

    expect(repository.outbox.list()).toEqual([]);
});

test('a session waits for the creation of its horse', async () => {
    const { device, actions, refuseRoute, getWrites } = await setUpDevice();
    refuseRoute('POST /horses', 409, 'duplicate_name');

    device.enqueueRecording(actions.createHorse({ name: 'Ace' }));
    await device.sync();

    expect(getWrites().map(({ route }) => route)).toEqual(['POST /horses']);
});

test('a horse is not deleted before a session has moved away from it', async () => {
    const { device, server, actions, refuseRoute } = await setUpDevice();
    refuseRoute('PATCH /sessions/session', 409, 'horse_not_found');

    actions.updateSession('session', { horseId: 'b' });
    actions.deleteHorse('a');
    await device.sync();

    expect(server.records.get('horses', 'a')).not.toBeNull();
});

test('a horse refused for the limit is sent again after another is deleted', async () => {
    const { device, server, actions, refuseRoute } = await setUpDevice();
    refuseRoute('POST /horses', 409, 'horse_limit_reached');
    const id = actions.createHorse({ name: 'Ace' });
    await device.sync();
    server.intercept = null;

    actions.deleteHorse('b');
    await device.sync();

    expect(server.records.get('horses', id)).not.toBeNull();
});

test('a deletion on the server wins over a pending update', async () => {
    const { device, actions, repository, refuseRoute } = await setUpDevice();
    refuseRoute('PATCH /horses/b', 410, 'record_deleted');

    actions.updateHorse('b', { notes: 'Sore' });
    await device.sync();

    expect(repository.get('horses', 'b')).toBeNull();
    expect(repository.outbox.list()).toEqual([]);
});

test.each([
    [404, 'not_found'],
    [404, 'stable_not_found'],
    [403, 'membership_revoked'],
    [409, 'horse_not_found'],
    [413, 'body_too_large'],
    [422, 'validation_failed'],
])('a recording refused with %d %s is kept', async (status, code) => {
    const { device, refuseRoute } = await setUpDevice();
    refuseRoute('POST /sessions', status, code);

    const id = device.enqueueRecording('a');
    await device.sync();
    device.relaunch();

    expect(device.stable.repository.outbox.getDetails(id).stopTimeMs).toBe(83_000);
});

test('a refused battery report is dropped', async () => {
    const { device, server, actions, repository, refuseRoute } = await setUpDevice();
    server.records.put('sensors', { id: 'girth', name: 'Girth', lastBattery: 90 });
    await device.sync();
    refuseRoute('PATCH /sensors/girth', 403, 'membership_revoked');

    actions.updateSensor('girth', { lastBattery: 80 });
    await device.sync();

    expect(repository.outbox.list()).toEqual([]);
});
