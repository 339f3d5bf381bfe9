const SOUTHERN_BIRTHDAY = '08-01';

/** Racing age, which changes on 1 August for southern-hemisphere foals and 1 January for northern. */
export function getHorseAge(
    foalYear: number,
    hemisphere: 'southern' | 'northern',
    today: string,
): number {
    const isBeforeBirthday = hemisphere === 'southern' && today.slice(5) < SOUTHERN_BIRTHDAY;
    return Math.max(0, Number(today.slice(0, 4)) - foalYear - (isBeforeBirthday ? 1 : 0));
}
