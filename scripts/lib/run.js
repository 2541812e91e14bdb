// Runs programs from the project's root. It uses only Node itself, since it also runs before anything is installed.
import { spawnSync } from 'node:child_process'
import path from 'node:path'

export const ROOT = path.join(import.meta.dirname, '../..')

/** Runs a program to its end, and exits with its status if it fails. */
export function run(command, args, { cwd = ROOT, env } = {}) {
  // On Windows npm and npx are shell scripts.
  const shell = process.platform === 'win32' && command.startsWith('np')
  const { status, error } = spawnSync(command, args, { cwd, shell, stdio: 'inherit', env: { ...process.env, ...env } })
  if (error) console.error(error.message)
  if (status !== 0) process.exit(status ?? 1)
}

/** Runs one of Expo's commands on the app, without contacting Expo's servers unless `env` unsets `EXPO_OFFLINE`. */
export function runExpo(args, env) {
  run('npx', ['expo', ...args], {
    cwd: path.join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  })
}
