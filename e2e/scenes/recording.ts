import { holdStop } from '../support/recording';
import { pressButtons, type Scene, type SceneGroup } from './scene';
import { signInAs } from './scene-stable';

const CONNECTION_TIME_MS = 5000;
const SESSION = { route: '/record/live', isContinuation: true };

function advanceClock(durationMs: number): Scene['setUp'] {
    return ({ phone }) => phone.advanceClock(durationMs);
}

/** From Pre-session to the Summary of one gallop without signal. */
export const GALLOP_SCENES: Scene[] = [
    {
        name: 'pre-session',
        route: '/record',
        settings: { scenario: 'gallop1000', clockSpeed: 0 },
        setUp: async ({ page, phone }) => {
            await page.getByRole('heading', { name: 'Sensors' }).waitFor();
            await phone.advanceClock(CONNECTION_TIME_MS);
        },
        expectedText: 'Accurate to',
    },
    {
        ...SESSION,
        name: 'started',
        settings: { isAirplaneMode: true },
        setUp: pressButtons('Start'),
        expectedText: 'Hold to stop',
    },
    {
        ...SESSION,
        name: 'discard-confirmation',
        setUp: async ({ phone }) => {
            await phone.advanceClock(45_000);
            await holdStop(phone);
        },
        expectedText: 'Discard this session?',
    },
    { ...SESSION, name: 'galloping', setUp: advanceClock(13_000), expectedText: '00:58' },
    {
        ...SESSION,
        name: 'sensor-lost',
        settings: { offSensors: ['LF'] },
        setUp: advanceClock(11_000),
        expectedText: 'Fetlock LF lost',
    },
    {
        name: 'minimised',
        route: '/',
        isContinuation: true,
        setUp: pressButtons('Minimise'),
        expectedText: 'Paper Lantern',
    },
    {
        name: 'recovery',
        route: '/record/live',
        settings: { offSensors: [] },
        setUp: async ({ phone }) => {
            await holdStop(phone);
            await phone.advanceClock(139_000);
        },
        expectedText: 'keep walking',
    },
    {
        name: 'summary-pending',
        route: '/sessions/[sessionId]',
        isContinuation: true,
        setUp: advanceClock(110_000),
        expectedText: 'Unadjusted',
    },
];

export const RECORDING: SceneGroup = {
    name: 'recording',
    setUp: signInAs('rider'),
    scenes: [
        ...GALLOP_SCENES,
        { name: 'horses-offline', route: '/', expectedText: 'Paper Lantern' },
        { name: 'sync-pending', route: '/settings/sync', expectedText: 'Waiting to send' },
    ],
};

export const RECORDING_FAULTS: SceneGroup = {
    name: 'recording-faults',
    setUp: signInAs('trainer'),
    scenes: [
        {
            name: 'choose-horse',
            route: '/',
            setUp: pressButtons('Record'),
            expectedText: 'Which horse?',
        },
        {
            name: 'bluetooth-denied',
            route: '/record',
            settings: { bluetoothPermission: 'blocked' },
            expectedText: 'Bluetooth is not allowed',
        },
        {
            name: 'sensors-bluetooth-denied',
            route: '/settings/sensors',
            expectedText: 'Bluetooth is not allowed',
        },
        {
            name: 'girth-missing',
            route: '/record',
            settings: {
                bluetoothPermission: 'granted',
                locationPermission: 'blocked',
                offSensors: ['girth', 'RH'],
            },
            expectedText: 'Waiting for the girth sensor',
        },
        {
            ...SESSION,
            name: 'heart-rate-only',
            settings: { offSensors: [] },
            setUp: async ({ phone }) => {
                await phone.pressButton('Start');
                await phone.advanceClock(20_000);
            },
            expectedText: 'No map or sectionals',
        },
    ],
};
