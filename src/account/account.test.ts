import { createSyncedDevice } from '@dev/testing/test-device';

async function signOutOffline() {
    const { device, server } = await createSyncedDevice();
    device.setOnline(false);
    await device.runtime.account.signOut();
    const nextRoute = new Promise((resolve) => {
        server.intercept = ({ route }) => resolve(route);
    });
    return { device, nextRoute };
}

test('an offline sign-out revokes the token on reconnection', async () => {
    const { device, nextRoute } = await signOutOffline();

    device.setOnline(true);

    expect(await nextRoute).toBe('POST /auth/logout');
});

test('a 401 that does not come from the API keeps the user signed in', async () => {
    const { device, server } = await createSyncedDevice();
    server.intercept = () => new Response('<html>Wi-Fi login</html>', { status: 401 });

    await expect(device.sync()).rejects.toMatchObject({ kind: 'server' });

    expect(device.runtime.account.store.getState().isAuthenticated).toBe(true);
});
