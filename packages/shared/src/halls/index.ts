export * from './distance.ts';
export * from './installed-models.ts';
export * from './limits.ts';
export * from './parse-time.ts';
export * from './prefectures.ts';
