import { fillField } from '../support/account';
import { takeHrvReading } from '../support/horses';
import { pressButtons, selectTab, type Scene, type SceneGroup } from './scene';
import { signInAs } from './scene-stable';

const DETAIL = '/horses/[horseId]';
const READINESS = '/horses/[horseId]/readiness';
const HRV = '/horses/[horseId]/hrv';

const selectUnworkedHorse: Scene['params'] = (stable) => ({ horseId: stable.unworkedHorseId });

export const HORSES: SceneGroup = {
    name: 'horses',
    setUp: signInAs('trainer'),
    scenes: [
        { name: 'list', route: '/', expectedText: 'Paper Lantern' },
        {
            name: 'list-no-match',
            route: '/',
            isContinuation: true,
            setUp: async ({ page, phone }) => {
                await phone.pressButton('Search horses');
                await page.getByLabel('Search horses').fill('Ironbark');
            },
            expectedText: 'No horse by that name',
        },
        { name: 'history', route: DETAIL, expectedText: 'This week' },
        {
            name: 'trends',
            route: DETAIL,
            isContinuation: true,
            setUp: selectTab('Trends'),
            expectedText: 'Top speed',
        },
        {
            name: 'bests',
            route: DETAIL,
            isContinuation: true,
            setUp: selectTab('Bests'),
            expectedText: 'Best recovery',
        },
        {
            name: 'compare',
            route: DETAIL,
            isContinuation: true,
            setUp: selectTab('Compare'),
            expectedText: 'Lined up at the finish',
        },
        {
            name: 'menu',
            route: DETAIL,
            isContinuation: true,
            setUp: pressButtons('More actions'),
            expectedText: 'Export history',
        },
        {
            name: 'history-empty',
            route: DETAIL,
            params: selectUnworkedHorse,
            expectedText: 'No work yet',
        },
        {
            name: 'trends-empty',
            route: DETAIL,
            isContinuation: true,
            setUp: selectTab('Trends'),
            expectedText: 'No trends yet',
        },
        {
            name: 'missing',
            route: DETAIL,
            params: () => ({ horseId: 'deleted' }),
            expectedText: 'Horse not found',
        },
        { name: 'edit', route: '/horses/[horseId]/edit', expectedText: 'Edit horse' },
        {
            name: 'delete-confirmation',
            route: '/horses/[horseId]/edit',
            isContinuation: true,
            setUp: pressButtons(/^Delete horse/),
            expectedText: 'deleted for good',
        },
        { name: 'new', route: '/horses/new', expectedText: 'New horse' },
        {
            name: 'new-field-errors',
            route: '/horses/new',
            isContinuation: true,
            setUp: async ({ phone }) => {
                await fillField(phone, 'Foaling year', '19');
                await phone.pressButton(/^(Save|Add horse)$/);
            },
            expectedText: 'Enter the horse’s name.',
        },
        {
            name: 'discard-confirmation',
            route: '/horses/new',
            isContinuation: true,
            setUp: pressButtons('Close'),
            expectedText: 'Discard your changes?',
        },
    ],
};

export const READINESS_AND_LOAD: SceneGroup = {
    name: 'readiness',
    setUp: signInAs('trainer'),
    scenes: [
        { name: 'readiness', route: READINESS, expectedText: 'Daily load' },
        {
            name: 'explanation',
            route: READINESS,
            isContinuation: true,
            setUp: pressButtons('How readiness works'),
            expectedText: 'Morning HRV, 50%',
        },
        {
            name: 'empty',
            route: READINESS,
            params: selectUnworkedHorse,
            expectedText: 'No score yet',
        },
        { name: 'log-work', route: '/log-work', expectedText: 'Work without sensors' },
        {
            name: 'log-work-horses',
            route: '/log-work',
            isContinuation: true,
            setUp: pressButtons(/^Horses:/),
            expectedText: 'Paper Lantern',
        },
        {
            name: 'log-work-date',
            route: '/log-work',
            isContinuation: true,
            setUp: pressButtons(/^Date:/),
            expectedText: /^Mo$/,
        },
        {
            name: 'log-work-field-errors',
            route: '/log-work',
            isContinuation: true,
            setUp: pressButtons('Log work'),
            expectedText: 'Choose at least one horse.',
        },
        { name: 'reading', route: HRV, expectedText: 'Connected' },
        {
            name: 'reading-rejected',
            route: HRV,
            isContinuation: true,
            settings: { girthContact: 'poor' },
            setUp: ({ phone }) => takeHrvReading(phone),
            expectedText: 'That reading did not work',
        },
        {
            name: 'reading-in-progress',
            route: HRV,
            isContinuation: true,
            settings: { girthContact: 'good' },
            setUp: async ({ phone }) => {
                await phone.pressButton('Try again');
                await phone.pressButton('Start reading');
                await phone.advanceClock(60_000);
                await phone.configure({ clockSpeed: 0 });
            },
            expectedText: 'keep still',
        },
        {
            name: 'reading-saved',
            route: HRV,
            isContinuation: true,
            setUp: ({ phone }) => phone.advanceClock(125_000),
            expectedText: 'Reading saved',
        },
    ],
};
