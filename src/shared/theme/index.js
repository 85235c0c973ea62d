export * from './surfaceStyles';
export * from './tokens';
export * from './typography';
