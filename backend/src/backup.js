// Copies the database, the photos and the signing key into a new folder, while the server runs.
import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import Database from 'better-sqlite3'
import { MB } from '../../shared/src/limits.js'
import { dataPaths, freeBytesIn } from './config/dataDir.js'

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

async function* photoNames(photosDir) {
  const namesIn = async (folder) => (await fs.readdir(folder).catch(unlessGone)) ?? []
  for (const eventId of await namesIn(photosDir))
    for (const name of await namesIn(path.join(photosDir, eventId))) yield path.join(eventId, name)
}

async function copyPhotos(from, to) {
  for await (const name of photoNames(from)) {
    await fs.mkdir(path.dirname(path.join(to, name)), { recursive: true })
    await fs.copyFile(path.join(from, name), path.join(to, name)).catch(unlessGone)
  }
}

// A backup that filled the server's own disk would stop the doors.
async function assertRoom({ dataDir, diskReserve }, folder) {
  const { sqliteFile, photosDir } = dataPaths(dataDir)
  const sizeOf = async (file) => (await fs.stat(file).catch(unlessGone))?.size ?? 0
  const [own, other] = await Promise.all([fs.stat(dataDir), fs.stat(folder)])
  let needed = (own.dev === other.dev ? diskReserve : 0) + (await sizeOf(sqliteFile))
  for await (const name of photoNames(photosDir)) needed += await sizeOf(path.join(photosDir, name))
  if (needed > (await freeBytesIn(folder)))
    throw new Error(`It needs ${Math.ceil(needed / MB)} MB free in ${folder}. Make room, or name another disk.`)
}

/** Writes the backup to `folder`, laid out as a data folder. It gets that name only once it is whole. */
export async function backUp(settings, folder) {
  const { dataDir, databaseUrl } = settings
  const source = dataPaths(dataDir)
  if (!existsSync(source.keyFile)) throw new Error(`${dataDir} holds no server’s data. Set DATA_DIR as for the server.`)
  if (existsSync(folder)) throw new Error(`${folder} exists already. Name a new folder.`)
  await fs.mkdir(path.dirname(folder), { recursive: true })
  await assertRoom(settings, path.dirname(folder))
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
