// What migrations share, so that one schema means the same on SQLite and MySQL.

/** Creates a table whose text compares exactly. MySQL's default ignores letter case and accents. */
export function createTable(db, name, build) {
  return db.schema.createTable(name, (table) => {
    if (db.client.dialect === 'mysql') {
      table.charset('utf8mb4')
      table.collate('utf8mb4_bin')
    }
    build(table)
  })
}

/** Adds a column that holds a UUID. */
export function idColumn(table, name = 'id') {
  return table.string(name, 36)
}

/** Adds a required reference to the row of `parent` that this row is deleted with. */
export function belongsTo(table, name, parent) {
  return idColumn(table, name).notNullable().references('id').inTable(parent).onDelete('CASCADE')
}
