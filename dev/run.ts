import { messageOf } from "../src/model/failure";
import { hasFirebaseCli, NO_FIREBASE_CLI, startEmulators } from "./emulators";
import { startMetro } from "./metro";
import { readOptions } from "./options";
import { metroApp } from "./server/appSource";
import { passThrough } from "./server/passThrough";
import { clockOffsetTo, startPreviewServer } from "./server/previewServer";
import { sampleHosts } from "./server/sampleHosts";

let emulators: Awaited<ReturnType<typeof startEmulators>> | undefined;
let ending: Promise<never> | undefined;

function end(code: number): void {
  ending ??= Promise.resolve(emulators?.stop()).then(() => process.exit(code));
}

async function run(): Promise<void> {
  const { port, live, upstream, today } = readOptions(process.argv.slice(2));
  if (hasFirebaseCli()) emulators = await startEmulators();
  else console.log(`${NO_FIREBASE_CLI} The preview runs without accounts.`);
  emulators?.ready.then(
    () => console.log("The Firebase emulators are ready."),
    (error) => ending ?? console.error(messageOf(error)),
  );

  const { origin } = await startPreviewServer(
    {
      app: metroApp(await startMetro(end)),
      hosts: live || upstream ? passThrough(upstream) : sampleHosts,
      settings: {
        clockOffsetMs: today ? clockOffsetTo(today) : 0,
        waitScale: 1,
        emulators: emulators?.ports,
      },
    },
    port,
  );
  console.log(
    `\nDaysheaf is at ${origin}, reading ${upstream ?? (live ? "arXiv and INSPIRE" : "sample data")}.\n`,
  );
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => end(0));

run().catch((error) => {
  console.error(messageOf(error));
  end(1);
});
