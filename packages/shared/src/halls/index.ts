export * from './distance.ts';
export * from './limits.ts';
export * from './prefectures.ts';
