import Papa from 'papaparse';

import { addHorse, addManualSession, createSmallStable } from '@dev/seed/builders';

import { addGallop, openHorse, waitForSharedFile } from './support/horse-detail';
import { chooseMenuAction, openSummary } from './support/summary';
import { expect, test } from './support/test';

test('a session is shared as GPX', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const notes = 'Keen & <sound>';
    await openSummary(phone, stable.trainer, await addGallop(stable, { speedMs: 16, notes }));

    await chooseMenuAction(page, 'Export as GPX');

    const { fileName, content } = await waitForSharedFile(phone);
    const track = await page.evaluate((xml) => {
        const gpx = new DOMParser().parseFromString(xml, 'application/xml');
        return {
            notes: gpx.querySelector('desc').textContent,
            pointCount: gpx.querySelectorAll('trkpt').length,
        };
    }, content);
    expect(fileName).toMatch(/-Harbour-Light\.gpx$/);
    expect(track.notes).toBe(notes);
    expect(track.pointCount).toBeGreaterThan(60);
});

test('a session is shared as CSV, with its recovery', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addGallop(stable, { speedMs: 16 });
    await openSummary(phone, stable.trainer, session);

    await chooseMenuAction(page, 'Export as CSV');

    const rows = Papa.parse((await waitForSharedFile(phone)).content, { header: true }).data;
    const workRows = rows.filter((row) => row.Phase === 'Work');
    expect(workRows).toHaveLength(Math.floor(session.metrics.durationMs / 1000) + 1);
    expect(rows.at(-1).Phase).toBe('Recovery');
});

test('a history is shared as CSV offline, with names and notes as text', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl, { plan: 'small' });
    const horse = await addHorse(stable, { name: 'Étoile / Nord' });
    await addManualSession(stable, { horseId: horse.id, minutes: 20, intensity: 2, notes: '=1+1' });
    await openHorse(phone, stable.trainer, horse);
    await phone.configure({ isAirplaneMode: true });

    await chooseMenuAction(page, 'Export history');

    const { fileName, content } = await waitForSharedFile(phone);
    expect(fileName).toMatch(/^[\d-]+Étoile-Nord-history\.csv$/);
    expect(Papa.parse(content, { header: true }).data).toMatchObject([
        { Horse: 'Étoile / Nord', Load: '40', Notes: "'=1+1" },
    ]);
});
