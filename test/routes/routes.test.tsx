import { readdirSync } from "node:fs";

import { fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";

import { listBundles } from "../../src/db/repositories/bundles";
import { saveCachedPdf } from "../../src/db/repositories/cachedPdfs";
import { listShelf, READ_NEXT } from "../../src/db/repositories/shelves";
import { saveFollowedSubjects } from "../../src/db/repositories/subjects";
import { createBundle } from "../../src/library/createBundle";
import { setQueued } from "../../src/library/readNext";
import { cancelled } from "../../src/model/failure";
import { openRuntime } from "../../src/runtime/runtime";
import { ServicesContext } from "../../src/shell/ServicesContext";
import { addClip, strokeThrough } from "../support/clips";
import { memoryServices } from "../support/services";

const PATIENCE = { timeout: 20_000 };
const [FIRST, SECOND] = ["hep-th/9711200", "2701.00002"];

const SHOWN_BY_ROUTE = {
  "/": /^Offline/,
  "/library": "Download all",
  "/clips": "All 2",
  "/citations": "No profiles yet",
  "/settings": "Storage used",
  "/subjects": "Done",
  "/search": "Find or open a paper",
  "/paper/[id]": `Sample paper ${FIRST}`,
  "/html/[id]": "You are offline.",
  "/pdf/[id]": "1 / 3 · v1",
  "/clip/[id]": "key eq.",
  "/bundle/[id]": "Holography",
  "/account": "Accounts are not available in this build.",
  "/backups": "Back up now",
  "/subscription": "Subscriptions are not available yet.",
  "/about": "Rate",
  "/+not-found": "This link leads nowhere",
};

async function launch(route, changeServices = () => {}) {
  jest.useRealTimers();
  const services = await memoryServices({
    Pager: ({ children }) => children,
    PdfEngine: () => null,
  });
  const runtime = await openRuntime(services);
  const clip = await addClip(runtime, {
    arxivId: FIRST,
    note: "key eq.",
    strokes: [strokeThrough([0.1, 0.1], [0.5, 0.5])],
  });
  await addClip(runtime, { arxivId: SECOND });
  for (const id of [FIRST, SECOND]) await setQueued(runtime, id, true);
  await createBundle(runtime, { name: "Holography", colour: "#3B82F6", project: null }, FIRST);
  await saveFollowedSubjects(runtime.db, ["hep-th"], 0);
  await runtime.files.write("pdfs/first.pdf", [1]);
  await saveCachedPdf(
    runtime.db,
    { arxivId: FIRST, version: 1, path: "pdfs/first.pdf", size: 1, pageCount: 3 },
    0,
  );

  const ids = { "/clip/[id]": clip.id, "/bundle/[id]": (await listBundles(runtime.db))[0].id };
  changeServices(services);
  renderRouter("src/app", {
    initialUrl: route.replace("[id]", ids[route] ?? encodeURIComponent(FIRST)),
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return runtime;
}

const shown = (words) => screen.findByText(words, {}, PATIENCE);

const routes = readdirSync("src/app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file}`.replace(/\/\(tabs\)|index|\.tsx/g, ""));

test.each(routes)("%s mounts", async (route) => {
  await launch(route);
  expect(await shown(SHOWN_BY_ROUTE[route])).toBeOnTheScreen();
});

test("a library that cannot open says why, and Retry opens it", async () => {
  await launch("/clips", (services) => {
    services.connectSql = jest
      .fn(services.connectSql)
      .mockRejectedValueOnce(new Error("database is locked"));
  });
  await shown(/database is locked/);
  fireEvent.press(screen.getByText("Retry"));
  expect(await shown("All 2")).toBeOnTheScreen();
});

test("a screen reader's action reorders Read Next", async () => {
  const { db } = await launch("/library");
  fireEvent(await shown(`Sample paper ${FIRST}`), "accessibilityAction", {
    nativeEvent: { actionName: "down" },
  });
  await waitFor(
    async () =>
      expect((await listShelf(db, READ_NEXT)).map(({ arxivId }) => arxivId)).toEqual([
        SECOND,
        FIRST,
      ]),
    PATIENCE,
  );
});

test("a failed purchase says so, a cancelled one does not, and Restore purchases subscribes", async () => {
  let entitlement = null;
  await launch("/subscription", (services) => {
    services.network.isOnline = () => true;
    services.billing = {
      offers: async () => [{ id: "monthly", title: "Monthly", price: "$1" }],
      purchase: jest
        .fn()
        .mockRejectedValueOnce(new Error("The card was declined."))
        .mockRejectedValueOnce(cancelled()),
      restore: async () => (entitlement = { productId: "monthly", active: true, expiresAt: null }),
      entitlement: async () => entitlement,
    };
  });
  const press = async (name) =>
    fireEvent.press(await screen.findByRole("button", { name, disabled: false }, PATIENCE));
  await press(/Monthly/);
  await shown(/card was declined/);
  await press(/Monthly/);
  await screen.findByRole("button", { name: /Monthly/, disabled: false }, PATIENCE);
  expect(screen.queryByText(/did not go through/)).toBeNull();
  await press("Restore purchases");
  expect(await shown("Subscribed")).toBeOnTheScreen();
});
