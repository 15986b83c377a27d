// Stands in for expo-sqlite's native module, following its SQLiteModule.swift.
let storage;

/** The options of each open since `serveFrom`. */
export const opened = [];

/** From now on, the app's database is this MemoryStorage. */
export function serveFrom(memoryStorage) {
  opened.length = 0;
  return (storage = memoryStorage);
}

class NativeStatement {
  // `run` takes the first step only, and `getAll` the rest.
  async runAsync({ connection }, params) {
    const method = storage.database.prepare(this.source).reader ? 'rows' : 'change';
    this.rows = (await connection[method](this.source, Object.values(params))) ?? [];
    return { lastInsertRowId: 0, changes: 0, firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  async getAllAsync() {
    return this.rows.slice(1).map(Object.values);
  }

  async finalizeAsync() {
    this.source = undefined;
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0]);
  }
}

class NativeDatabase {
  constructor(_path, options) {
    opened.push(options);
  }

  async initAsync() {
    this.connection = await storage.connect();
  }

  execAsync(source) {
    return this.connection.script(source);
  }

  async prepareAsync(native, source) {
    native.source = source;
  }

  closeAsync() {
    return this.connection.close();
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
