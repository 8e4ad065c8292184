export * from './accept';
export * from './actions';
export * from './merge';
export * from './resume';
export * from './types';
