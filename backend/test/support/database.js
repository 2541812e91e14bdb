// Gives each test server a database of its own on the MariaDB server that DATABASE_URL names, if it names one.
import { randomBytes } from 'node:crypto'
import mysql from 'mysql2/promise'

async function run(statement) {
  const connection = await mysql.createConnection(process.env.DATABASE_URL)
  await connection.query(statement)
  await connection.end()
}

/** `{ url, drop }` of a new empty database. The URL is undefined when the tests run on SQLite. */
export async function createScratchDatabase() {
  if (!process.env.DATABASE_URL) return { url: undefined, drop() {} }
  const url = new URL(process.env.DATABASE_URL)
  const name = `test_${randomBytes(8).toString('hex')}`
  await run(`CREATE DATABASE ${name}`)
  url.pathname = name
  return { url: url.href, drop: () => run(`DROP DATABASE ${name}`) }
}
