export * from './distance.ts';
export * from './hall-query.ts';
export * from './installed-models.ts';
export * from './limits.ts';
export * from './parse-address.ts';
export * from './parse-time.ts';
export * from './prefectures.ts';
export * from './search-halls.ts';
