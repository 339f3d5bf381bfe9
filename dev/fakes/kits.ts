import type { SensorSlot } from './settings';

export interface FakeKit {
    name: string;
    serialNumbers: Record<SensorSlot, string>;
}

/** The sensors within Bluetooth range. The second kit is on the neighbouring horse. */
export const FAKE_KITS: readonly FakeKit[] = [
    {
        name: 'Kit 1',
        serialNumbers: {
            girth: '8C4CAD2D',
            LF: '234530000101',
            RF: '234530000102',
            LH: '234530000103',
            RH: '234530000104',
        },
    },
    {
        name: 'Kit 2',
        serialNumbers: {
            girth: 'B71E09F4',
            LF: '234530000201',
            RF: '234530000202',
            LH: '234530000203',
            RH: '234530000204',
        },
    },
];
