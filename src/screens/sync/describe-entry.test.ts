import { buildHorse } from '@dev/in-memory-server/records';
import { createSyncedDevice } from '@dev/testing/test-device';

import { describeEntry } from './describe-entry';

test('a pending record keeps the name of a horse that is no longer on the phone', async () => {
    const { device } = await createSyncedDevice({
        records: { horses: [buildHorse({ id: 'a', name: 'Tin Roof' })] },
    });
    const { actions, repository } = device.stable;
    device.setOnline(false);
    const measuredAt = '2027-01-05T06:00:00Z';
    actions.saveHrvReading({ horseId: 'a', date: '2027-01-05', measuredAt, rmssdMs: 60 });

    repository.clearServerRecords();

    const [entry] = repository.outbox.list();
    expect(describeEntry(repository, entry, '2027-01-05').name).toBe('Tin Roof');
});
