import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse } from 'papaparse';

import { createHeartRates, createFixes, createRecording } from '@dev/testing/synthetic-recording';

import { createUnitFormat } from '@/locale';
import { buildSamples, getCountedRange } from '@/metrics/samples';

import { createSessionCsv } from './session-csv';
import { createSessionGpx } from './session-gpx';

const LOCATIONS = createFixes([15, 60]).map((fix) => ({ ...fix, lat: -33.9 }));
const GAP_LOCATIONS = LOCATIONS.filter(({ timeMs }) => timeMs <= 20_000 || timeMs >= 30_000);
const HEART_RATES = createHeartRates([200, 40], [0, 10], [150, 41]);
const TRIM = { startTimeMs: 10_000, endTimeMs: 30_000 };

function buildExport({
    locations = LOCATIONS,
    trim = null,
    horseName = 'Harbour Light',
    notes = '',
} = {}) {
    const recording = createRecording({ locations, heartRates: HEART_RATES });
    return {
        session: {
            startedAt: '2027-01-09T19:04:00Z',
            localDate: '2027-01-10',
            utcOffsetMinutes: 660,
            notes,
        },
        horseName,
        range: getCountedRange(recording, trim),
        samples: buildSamples(recording, trim),
    };
}

describe('createSessionCsv', () => {
    function getRows(options = {}, units = 'metric') {
        const { content } = createSessionCsv(buildExport(options), createUnitFormat(units));
        return parse(content, { header: true }).data;
    }

    test('writes the figures of each second in local time', () => {
        expect(getRows()[10]).toMatchObject({
            Horse: 'Harbour Light',
            Time: '2027-01-10 06:04:10',
            'Elapsed (s)': '10',
            Latitude: '-33.9',
            'Distance (m)': '150',
            'Speed (km/h)': '54',
            'Heart rate (bpm)': '200',
        });
    });

    test('converts to imperial units', () => {
        expect(getRows({}, 'imperial')[10]).toMatchObject({
            'Distance (f)': '0.746',
            'Speed (mph)': '33.6',
        });
    });

    test('continues through recovery', () => {
        expect(
            getRows()
                .slice(60, 62)
                .map((row) => row.Phase),
        ).toEqual(['Work', 'Recovery']);
    });

    test('counts time and distance from the start of a trim', () => {
        expect(getRows({ trim: TRIM })[0]).toMatchObject({
            Time: '2027-01-10 06:04:10',
            'Elapsed (s)': '0',
            'Distance (m)': '0',
        });
    });

    test('leaves a GPS gap empty', () => {
        expect(getRows({ locations: GAP_LOCATIONS })[25]).toMatchObject({
            Latitude: '',
            'Speed (km/h)': '',
        });
    });

    test('leaves a heart rate gap empty', () => {
        expect(getRows()[45]['Heart rate (bpm)']).toBe('');
    });
});

describe('createSessionGpx', () => {
    function getTrack(options = {}) {
        const { content } = createSessionGpx(buildExport(options));
        expect(XMLValidator.validate(content)).toBe(true);
        const parser = new XMLParser({
            ignoreAttributes: false,
            isArray: (name) => name === 'trkseg',
        });
        return parser.parse(content).gpx.trk;
    }

    test('writes position, UTC time, heart rate and speed', () => {
        expect(getTrack().trkseg[0].trkpt[10]).toMatchObject({
            '@_lat': '-33.9000000',
            time: '2027-01-09T19:04:10.000Z',
            extensions: { 'gpxtpx:TrackPointExtension': { 'gpxtpx:hr': 200, 'gpxtpx:speed': 15 } },
        });
    });

    test('holds only the trimmed range', () => {
        const times = getTrack({ trim: TRIM }).trkseg[0].trkpt.map(({ time }) => time);

        expect([times[0], times.at(-1)]).toEqual([
            '2027-01-09T19:04:10.000Z',
            '2027-01-09T19:04:30.000Z',
        ]);
    });

    test('starts a new segment after a GPS gap', () => {
        expect(getTrack({ locations: GAP_LOCATIONS }).trkseg).toHaveLength(2);
    });

    test('omits a missing heart rate', () => {
        const { extensions } = getTrack().trkseg[0].trkpt[45];

        expect(extensions['gpxtpx:TrackPointExtension']).toEqual({ 'gpxtpx:speed': 15 });
    });

    test('keeps markup in the name and notes as text', () => {
        const [horseName, notes] = ['Tom & <Jérry> 🐎', '</desc>"Keen" &amp; ]]>'];

        expect(getTrack({ horseName, notes })).toMatchObject({ name: horseName, desc: notes });
    });

    test('drops characters that XML cannot hold', () => {
        expect(getTrack({ notes: 'Ke\u0000e\u000bn' }).desc).toBe('Keen');
    });

    test('names the file by local start and horse', () => {
        expect(createSessionGpx(buildExport()).fileName).toBe('2027-01-10-0604-Harbour-Light.gpx');
    });
});
