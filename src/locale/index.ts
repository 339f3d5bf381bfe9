export * from './dates';
export * from './i18n';
export * from './numbers';
export * from './units';
export * from './vocabulary';
