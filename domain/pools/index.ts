export * from './nearest';
export * from './towns';
export * from './types';
