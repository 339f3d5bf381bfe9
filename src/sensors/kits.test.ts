import { buildKits, findFreePosition, getRecordingSensors } from './kits';

function createKit(...limbs) {
    const sensors = limbs.map((limb, index) => ({
        id: `sensor-${index}`,
        type: limb ? 'motion' : 'hr',
        limb,
        sensorSetId: 'kit',
    }));
    return buildKits([{ id: 'kit', name: 'Kit 1' }], sensors)[0];
}

test('a session uses one sensor per position, the girth first', () => {
    const sensors = getRecordingSensors(createKit('RH', 'LF', null, 'LF', null));

    expect(sensors.map((sensor) => sensor.limb)).toEqual([null, 'LF', 'RH']);
});

test('a new fetlock sensor takes the first free limb', () => {
    expect(findFreePosition([createKit(null, 'LF')], 'motion')).toEqual({
        sensorSetId: 'kit',
        limb: 'RF',
    });
});

test('a second girth sensor has no position in an existing kit', () => {
    expect(findFreePosition([createKit(null)], 'hr')).toEqual({ sensorSetId: null, limb: null });
});
