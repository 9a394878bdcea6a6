import { execSync } from 'node:child_process';

/** Writes the production build that the tests in test/production run. */
export default function buildServer() {
  execSync('npx nest build', { stdio: 'inherit' });
}
