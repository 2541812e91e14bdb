// Makes a checkout ready to run. With `--build-only` it is npm's own step after an install.
import { buildWebApp, installPackages } from './lib/prepare.js'

if (!process.argv.includes('--build-only')) installPackages()
await buildWebApp()
