// The part of expo-sqlite's async API that the app calls, on real SQLite in memory.
const Database = require("better-sqlite3");

/** The open databases by file name, for a test to reach behind the app. */
const databases = new Map();

async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Database(":memory:"));
  const database = databases.get(name);
  return {
    execAsync: async (script) => void database.exec(script),
    closeAsync: async () => {},
    async prepareAsync(source) {
      const statement = database.prepare(source);
      async function execute(params) {
        try {
          const rows = statement.reader ? statement.raw().all(params) : (statement.run(params), []);
          return { getFirstAsync: async () => rows[0] ?? null, resetAsync: async () => {} };
        } catch (error) {
          // The addon's errors belong to the first test file that loaded it, and are no `Error` in the next.
          throw Object.assign(new Error(), { message: error.message });
        }
      }
      return {
        getColumnNamesAsync: async () => statement.columns().map(({ name }) => name),
        finalizeAsync: async () => {},
        executeForRawResultAsync: execute,
      };
    },
  };
}

module.exports = {
  databases,
  openDatabaseAsync,
  deleteDatabaseAsync: async (name) => void databases.delete(name),
};
