import XMLBuilder from 'fast-xml-builder';

import { i18n } from '@/locale';
import type { Coordinate, Sample } from '@/metrics/types';
import type { TextFile } from '@/services/sharing/types';

import { createFileName } from './file-name';
import { COORDINATE_FRACTION_DIGITS, getFileNameStem, type SessionExport } from './session-export';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const EXTENSION_NAMESPACE = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v2';
/** XML 1.0 has no representation for these characters, not even an escaped one. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

type PositionedSample = Sample & Coordinate;

function removeInvalidCharacters(text: string): string {
    return text.replace(INVALID_XML_CHARACTERS, '');
}

/** Splits at each GPS gap, so that no map draws a line across it. */
function splitIntoSegments(samples: readonly Sample[]): PositionedSample[][] {
    const segments: PositionedSample[][] = [[]];
    for (const sample of samples) {
        const { lat, lon } = sample;
        if (lat === null || lon === null) segments.push([]);
        else segments[segments.length - 1].push({ ...sample, lat, lon });
    }
    return segments.filter((segment) => segment.length > 0);
}

function createTrackPoint(sample: PositionedSample, startEpochMs: number): object {
    return {
        '@_lat': sample.lat.toFixed(COORDINATE_FRACTION_DIGITS),
        '@_lon': sample.lon.toFixed(COORDINATE_FRACTION_DIGITS),
        time: new Date(startEpochMs + sample.timeMs).toISOString(),
        extensions: {
            'gpxtpx:TrackPointExtension': {
                'gpxtpx:hr': sample.hr ?? undefined,
                'gpxtpx:speed': sample.speedMs ?? undefined,
            },
        },
    };
}

/** A GPX 1.1 track of the work, with one point a second. */
export function createSessionGpx(sessionExport: SessionExport): TextFile {
    const { session, horseName, range, samples } = sessionExport;
    const startEpochMs = Date.parse(session.startedAt);
    const workSamples = samples.filter(({ timeMs }) => timeMs <= range.endTimeMs);
    const document = {
        '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
        gpx: {
            '@_version': '1.1',
            '@_creator': i18n.t('appName'),
            '@_xmlns': GPX_NAMESPACE,
            '@_xmlns:gpxtpx': EXTENSION_NAMESPACE,
            metadata: { time: new Date(startEpochMs + range.startTimeMs).toISOString() },
            trk: {
                name: removeInvalidCharacters(horseName),
                desc: removeInvalidCharacters(session.notes) || undefined,
                trkseg: splitIntoSegments(workSamples).map((segment) => ({
                    trkpt: segment.map((sample) => createTrackPoint(sample, startEpochMs)),
                })),
            },
        },
    };
    return {
        fileName: createFileName(getFileNameStem(sessionExport), 'gpx'),
        mimeType: 'application/gpx+xml',
        content: new XMLBuilder({ ignoreAttributes: false, format: true }).build(document),
    };
}
