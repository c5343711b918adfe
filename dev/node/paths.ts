import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '../..');
export const MODELS_DIRECTORY = join(PROJECT_DIRECTORY, 'models');
export const DETAIL_MODELS_DIRECTORY = join(MODELS_DIRECTORY, 'detail');
