export * from './faults';
export * from './mp4Boxes';
export * from './signalError';
export * from './storage';
