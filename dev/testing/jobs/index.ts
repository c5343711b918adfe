export * from './faults';
export * from './mediaFiles';
export * from './mp4Boxes';
export * from './storage';
