import "../../src/device/textDecoder";
import { exportClips } from "../../src/export/exportClips";
import { openRuntime } from "../../src/runtime/runtime";
import { addClip } from "../support/clips";
import { memoryServices } from "../support/services";

/** A JPEG's start and frame markers, which are all that embedding reads. */
const JPEG_HEAD = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 1, 0, 1, 3);

test("a PDF with embedded fonts is exported under Expo's own globals", async () => {
  const runtime = await openRuntime(await memoryServices());
  const { id } = await addClip(runtime, { image: JPEG_HEAD, note: "∂μ" });
  const readFont = async (name) => new Uint8Array(await runtime.readFont(name));
  const { path } = await exportClips({ ...runtime, readFont }, [id]);
  expect(Buffer.from(await runtime.files.read(path)).toString("latin1")).toContain(
    "/BaseFont /DejaVuSans",
  );
});
