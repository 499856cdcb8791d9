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
      return {
        getColumnNamesAsync: async () => statement.columns().map(({ name }) => name),
        finalizeAsync: async () => {},
        async executeForRawResultAsync(params) {
          try {
            const rows = statement.reader ? statement.raw().all(params) : (statement.run(params), []);
            return { getAllAsync: async () => rows };
          } catch (error) {
            // The addon's errors belong to the first test file that loaded it, and are no `Error` in the next.
            throw Object.assign(new Error(), { message: error.message });
          }
        },
      };
    },
  };
}

module.exports = {
  databases,
  openDatabaseAsync,
  deleteDatabaseAsync: async (name) => void databases.delete(name),
};
