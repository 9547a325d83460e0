import { openRuntime } from "../../src/runtime/runtime";
import { deviceBackupStore } from "../../src/storage/deviceBackupStore";

const WRITES = /^\s*(INSERT|REPLACE|UPDATE|DELETE|COMMIT|CREATE|DROP)/;

/**
 * A runtime whose writes, to files and to the database, can be made to go wrong after `allow` of them:
 * "once" fails one, "full" fails all the rest, and "kill" never returns from one.
 */
export async function faultyRuntime(services) {
  const connection = await services.connectSql("library");
  let plan = { allow: Infinity };
  let onKill;

  const guarded =
    (write) =>
    async (...args) => {
      if (plan.allow-- > 0) return write(...args);
      plan.struck = true;
      if (plan.fault === "once") plan.allow = Infinity;
      if (plan.fault === "kill") return new Promise(() => onKill());
      throw new Error("No space left on device");
    };
  const files = {
    ...services.files,
    ...Object.fromEntries(
      ["write", "move", "copy"].map((name) => [name, guarded(services.files[name])]),
    ),
    remove: (path) =>
      plan.fault === "full" ? services.files.remove(path) : guarded(services.files.remove)(path),
    async openWriter(path) {
      const { write, close } = await guarded(services.files.openWriter)(path);
      return { write: guarded(write), close: guarded(close) };
    },
  };
  const execute = (sql, values) =>
    (WRITES.test(sql) ? guarded(connection.execute) : connection.execute)(sql, values);
  const runtime = await openRuntime({
    ...services,
    files,
    backupStore: deviceBackupStore(files),
    connectSql: async (name) =>
      name === "library" ? { ...connection, execute } : services.connectSql(name),
  });

  return {
    runtime,
    /** Runs the work under the fault, and says whether the fault struck and whether the work finished. */
    async run(fault, allow, work) {
      const thisPlan = (plan = { fault, allow, struck: false });
      const killed = new Promise((resolve) => (onKill = () => resolve(false)));
      const finished = await Promise.race([
        work(runtime).then(
          () => true,
          () => false,
        ),
        killed,
      ]);
      plan = { allow: Infinity };
      return { struck: thisPlan.struck, finished };
    },
    /** The next launch. SQLite undoes a transaction that a dead process left open. */
    async relaunch() {
      await connection.execute("SAVEPOINT any");
      await connection.execute("ROLLBACK");
      return openRuntime(services);
    },
  };
}

/** Tries each fault at each of the work's writes in turn, on a new device from `setUp` each time. */
export async function atEveryWrite(setUp, work, check) {
  let tried = 0;
  for (const fault of ["once", "full", "kill"]) {
    for (let allow = 0, struck = true; struck; allow++, tried++) {
      const device = await faultyRuntime(await setUp());
      const outcome = await device.run(fault, allow, work);
      struck = outcome.struck;
      await check(
        await device.relaunch(),
        outcome.finished || !struck,
        `${fault} after ${allow} writes`,
      );
    }
  }
  return tried;
}
