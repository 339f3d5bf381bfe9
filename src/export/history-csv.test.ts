import { parse } from 'papaparse';

import { buildSession } from '@dev/in-memory-server/records';
import { buildGallop, buildTime, buildTrack, TODAY } from '@dev/testing/history-sessions';

import { createUnitFormat } from '@/locale';

import { createHistoryCsv } from './history-csv';

const CLOSING_TIMES = [
    buildTime(35.84, { adjustedS: 35.5 }),
    buildTime(36.1, { distanceM: 603.504, isEstimated: true }),
];
const WEATHER = { tempC: -2, humidity: null, windMs: 5, windDeg: 270 };

function getRow(session, units = 'metric') {
    const history = {
        horseName: 'Harbour Light',
        sessions: [session],
        tracks: [buildTrack('turf')],
        today: TODAY,
    };
    return parse(createHistoryCsv(history, createUnitFormat(units)).content, { header: true })
        .data[0];
}

test('a gallop has its conditions and figures', () => {
    const session = buildGallop(
        0,
        { closingTimes: CLOSING_TIMES },
        { trackCondition: 'good4', weather: WEATHER },
    );

    expect(getRow(session)).toMatchObject({
        Start: '2027-01-10 06:00:00',
        Track: 'Main turf',
        Going: 'Good 4',
        'Top speed (km/h)': '61.2',
        'Last 600 m (s)': '35.8',
        'Last 600 m adjusted (s)': '35.5',
        'Temperature (°C)': '-2',
    });
});

test('an imperial file has furlong times and imperial units', () => {
    const session = buildGallop(0, { closingTimes: CLOSING_TIMES }, { weather: WEATHER });

    expect(getRow(session, 'imperial')).toMatchObject({
        'Top speed (mph)': '38',
        'Last 3 f (s)': '36.1',
        'Last 3 f estimated': 'Yes',
        'Temperature (°F)': '28.4',
    });
});

test('a session without weather has no adjusted time', () => {
    const session = buildGallop(
        0,
        { closingTimes: CLOSING_TIMES },
        { weatherStatus: 'unavailable' },
    );

    expect(getRow(session)['Last 600 m adjusted (s)']).toBe('');
});

test('logged work has its load, and empty cells for what was not measured', () => {
    expect(
        getRow(buildSession({ id: 'logged', horseId: 'horse', localDate: TODAY })),
    ).toMatchObject({
        Entry: 'Logged',
        Load: '20',
        'Load incomplete': 'No',
        'Distance (m)': '',
        'Peak heart rate (bpm)': '',
    });
});
