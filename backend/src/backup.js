// Copies the database, the photos and the signing key into a new folder, while the server runs.
import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import Database from 'better-sqlite3'
import { dataPaths } from './config/dataDir.js'

// SQLite's own backup starts over at each write, so beside a busy door it never ends. This reads one snapshot.
function copySqlite(file, target) {
  const source = new Database(file, { readonly: true, fileMustExist: true })
  try {
    source.prepare('VACUUM INTO ?').run(target)
  } finally {
    source.close()
  }
}

// MariaDB and MySQL both install their dump program under this name.
async function dumpMysql(databaseUrl, target) {
  const url = new URL(databaseUrl)
  const [user, password, database] = [url.username, url.password, url.pathname.slice(1)].map(decodeURIComponent)
  const server = ['--protocol=tcp', `--host=${url.hostname}`, `--port=${url.port || 3306}`, `--user=${user}`]
  const options = ['--single-transaction', '--no-tablespaces', `--result-file=${target}`]
  await promisify(execFile)('mysqldump', [...server, ...options, '--', database], {
    env: { ...process.env, MYSQL_PWD: password },
  }).catch((error) => {
    throw new Error(error.code === 'ENOENT' ? 'Install mysqldump, from the database’s client package.' : error.stderr)
  })
}

// Users go on deleting photos and events meanwhile, and there is no folder before the first upload.
function unlessGone(error) {
  if (error.code !== 'ENOENT') throw error
}

async function copyPhotos(from, to) {
  for (const eventId of (await fs.readdir(from).catch(unlessGone)) ?? []) {
    await fs.mkdir(path.join(to, eventId), { recursive: true })
    for (const name of (await fs.readdir(path.join(from, eventId)).catch(unlessGone)) ?? [])
      await fs.copyFile(path.join(from, eventId, name), path.join(to, eventId, name)).catch(unlessGone)
  }
}

/** Writes the backup to `folder`, laid out as a data folder. It gets that name only once it is whole. */
export async function backUp({ dataDir, databaseUrl }, folder) {
  const source = dataPaths(dataDir)
  if (!existsSync(source.keyFile)) throw new Error(`${dataDir} holds no server’s data. Set DATA_DIR as for the server.`)
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`)
  await fs.mkdir(path.dirname(folder), { recursive: true })
  const draft = await fs.mkdtemp(`${folder}.partial-`)
  const target = dataPaths(draft)
  try {
    if (databaseUrl) await dumpMysql(databaseUrl, path.join(draft, 'events.sql'))
    else copySqlite(source.sqliteFile, target.sqliteFile)
    // A photo's files are written before its row, so those of the snapshot are all there by now.
    await copyPhotos(source.photosDir, target.photosDir)
    await fs.copyFile(source.keyFile, target.keyFile)
    if (existsSync(source.certificateFile)) await fs.copyFile(source.certificateFile, target.certificateFile)
    await fs.rename(draft, folder)
  } finally {
    await fs.rm(draft, { recursive: true, force: true })
  }
}
