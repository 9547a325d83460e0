import { messageOf } from "../src/model/failure";
import { startMetro } from "./metro";
import { readOptions } from "./options";
import { metroApp } from "./server/appSource";
import { passThrough } from "./server/passThrough";
import { clockOffsetTo, startPreviewServer } from "./server/previewServer";
import { sampleHosts } from "./server/sampleHosts";

async function run(): Promise<void> {
  const { port, live, upstream, today } = readOptions(process.argv.slice(2));
  const { origin } = await startPreviewServer(
    {
      app: metroApp(await startMetro()),
      hosts: live || upstream ? passThrough(upstream) : sampleHosts,
      settings: { clockOffsetMs: today ? clockOffsetTo(today) : 0, waitScale: 1 },
    },
    port,
  );
  console.log(
    `\nDaysheaf is at ${origin}, reading ${upstream ?? (live ? "arXiv and INSPIRE" : "sample data")}.\n`,
  );
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

run().catch((error) => {
  console.error(messageOf(error));
  process.exit(1);
});
