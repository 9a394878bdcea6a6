import { resolve } from 'node:path';

/** npm runs scripts in the package directory and keeps the caller's directory in INIT_CWD. */
export function resolveCallerPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
