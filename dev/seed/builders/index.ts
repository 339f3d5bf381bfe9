/** Creates records through the API of a dev server, for the demo stable and for end-to-end tests. */
export * from './accounts';
export * from './history';
export * from './reports';
export * from './stables';
