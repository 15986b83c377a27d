// Stands in for expo-sqlite's native module, following its SQLiteModule.swift.
import Database from 'better-sqlite3';

export const opened = [];

class NativeStatement {
  // `run` takes the first step only, and `getAll` the rest.
  async runAsync(_database, params) {
    const values = Object.values(params);
    const rows = this.statement.reader ? this.statement.raw().all(values) : [];
    if (!this.statement.reader) this.statement.run(values);
    this.rest = rows.slice(1);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: rows[0] ?? [] };
  }

  async getAllAsync() {
    return this.rest;
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }
}

class NativeDatabase {
  constructor(path, options) {
    opened.push({ path, options });
  }

  async initAsync() {
    this.database = new Database(':memory:');
  }

  async execAsync(source) {
    this.database.exec(source);
  }

  async prepareAsync(native, source) {
    native.statement = this.database.prepare(source);
  }

  async isInTransactionAsync() {
    return this.database.inTransaction;
  }

  async closeAsync() {
    this.database.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
