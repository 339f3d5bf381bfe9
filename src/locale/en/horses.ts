export const horses = {} as const;
