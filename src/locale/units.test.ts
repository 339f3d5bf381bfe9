import { createUnitFormat } from './units';

const metric = createUnitFormat('metric');
const imperial = createUnitFormat('imperial');

test.each([
    ['formatSpeed', [17.42], '62.7 km/h', '39.0 mph'],
    ['formatDistance', [1005.84], '1006 m', '5 f'],
    ['formatDistance', [900], '900 m', '4.5 f'],
    ['formatDistance', [16_093], '16.1 km', '10.0 mi'],
    ['formatPace', [16], '12.5 s/200 m', '12.6 s/f'],
    ['formatPace', [0.2], '–', '–'],
    ['formatStrideLength', [7.18], '7.18 m', '23.6 ft'],
    ['formatLength', [4], '4 m', '13 ft'],
    ['formatTemperature', [19], '19 °C', '66 °F'],
    ['formatTemperature', [-0.3], '0 °C', '31 °F'],
    ['formatWind', [3, 315], '11 km/h NW', '7 mph NW'],
    ['formatWind', [3, 350], '11 km/h N', '7 mph N'],
    ['formatWind', [0.2, 90], 'Calm', 'Calm'],
    ['formatSpeed', [null], '–', '–'],
    ['formatDistance', [null], '–', '–'],
])('%s%j is %s or %s', (functionName, values, expectedMetric, expectedImperial) => {
    expect([metric[functionName](...values), imperial[functionName](...values)]).toEqual([
        expectedMetric,
        expectedImperial,
    ]);
});
