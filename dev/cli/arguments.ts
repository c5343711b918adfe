import { resolve } from 'node:path';

/** `npm run` changes to the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
