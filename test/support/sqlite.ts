// Node's own loader, because Jest's cannot load the wasm build.
const load = process.getBuiltinModule("module").createRequire(`${process.cwd()}/`);
let engine;

/** Real SQLite in memory: the engine that the preview runs. */
export async function memorySqlite() {
  engine ??= load("@sqlite.org/sqlite-wasm").default();
  const db = new (await engine).oo1.DB(":memory:");
  return {
    execute: async (sql, values = []) => ({
      rows: db
        .exec({
          sql,
          bind: values.length > 0 ? values : undefined,
          rowMode: "object",
          returnValue: "resultRows",
        })
        .map((row) => ({ ...row })),
    }),
    closeAsync: async () => {},
    fileBytes: async () => (await engine).capi.sqlite3_js_db_export(db),
  };
}
