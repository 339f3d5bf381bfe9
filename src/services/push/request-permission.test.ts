import { requestNotificationPermission } from './request-permission';

test.each([
    ['undetermined', 1],
    ['denied', 1],
    ['blocked', 0],
    ['granted', 0],
])('a permission that is %s is requested %d times', async (status, expectedCallCount) => {
    const push = { getPermission: async () => status, register: jest.fn() };

    await requestNotificationPermission(push);

    expect(push.register).toHaveBeenCalledTimes(expectedCallCount);
});
