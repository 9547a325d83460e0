// Builds what can be built for phones without their SDKs: both JavaScript bundles, and the native projects' sources.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(__dirname, "..");
const scratch = mkdtempSync(join(tmpdir(), "daysheaf-phones-"));

function expo(cwd: string, ...args: string[]): void {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd,
    env,
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function readFilesEnding(folder: string, ending: string): string[] {
  const names = readdirSync(join(scratch, folder), { recursive: true, encoding: "utf8" }).filter(
    (name) => name.endsWith(ending),
  );
  return names.map((name) => readFileSync(join(scratch, folder, name), "utf8"));
}

function checkBundles(): void {
  // Hermes's compiler is published only for x64 Linux, among Linuxes.
  const lacksCompiler = process.platform === "linux" && process.arch !== "x64";
  const bytecode = lacksCompiler || process.argv.includes("--no-bytecode") ? ["--no-bytecode"] : [];
  expo(
    ROOT,
    "export",
    "-p",
    "ios",
    "-p",
    "android",
    "--source-maps",
    "--no-minify",
    ...bytecode,
    "--output-dir",
    join(scratch, "bundles"),
  );
  for (const platform of ["ios", "android"]) {
    const sources: string[] = readFilesEnding(
      `bundles/_expo/static/js/${platform}`,
      ".map",
    ).flatMap((map) => JSON.parse(map).sources);
    const ours = sources.filter((source) => !source.includes("node_modules"));
    assert.ok(
      ours.includes("/src/device/files.ts"),
      `The ${platform} bundle lacks the phone's services`,
    );
    assert.deepEqual(
      ours.filter((source) => /^\/(dev|test|bench)\//.test(source)),
      [],
      `The ${platform} bundle holds dev code`,
    );
    console.log(`${platform}: ${ours.length} of our modules are bundled, none from dev/`);
  }
}

function checkPointerEvents(): void {
  for (const name of ["app.json", "package.json", "assets", "plugins"])
    cpSync(join(ROOT, name), join(scratch, name), { recursive: true });
  symlinkSync(join(ROOT, "node_modules"), join(scratch, "node_modules"));
  expo(scratch, "prebuild", "--no-install");
  assert.match(
    readFilesEnding("ios", "AppDelegate.swift").join(),
    /RCTSetDispatchW3CPointerEvents\(true\)/,
  );
  assert.match(
    readFilesEnding("android", "MainApplication.kt").join(),
    /dispatchPointerEvents = true/,
  );
  console.log("prebuild: pointer events are on for both platforms");
}

try {
  checkPointerEvents();
  checkBundles();
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
