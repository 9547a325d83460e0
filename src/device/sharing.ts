import { Directory, File } from "expo-file-system";
import { printAsync } from "expo-print";
import Share from "react-native-share";

import type { Sharing, SharingOutcome } from "../services/sharing";
import { fileAt, writableFileAt } from "./locations";

const CANCEL_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED", "ERR_PRINT_INCOMPLETE"];

async function outcomeOf(work: () => Promise<unknown>): Promise<SharingOutcome> {
  try {
    await work();
    return "done";
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code: string }).code)) return "cancelled";
    throw error;
  }
}

async function offer(url: string, type?: string): Promise<SharingOutcome> {
  const { success } = await Share.open({ url, ...(type && { type }), failOnCancel: false });
  return success ? "done" : "cancelled";
}

export const deviceSharing: Sharing = {
  send: (path, type) => offer(fileAt(path).uri, type),
  sendLink: (url) => offer(url),
  save: (path) => outcomeOf(async () => fileAt(path).copy(await Directory.pickDirectoryAsync())),
  print: (path) => outcomeOf(() => printAsync({ uri: fileAt(path).uri })),
  async pick(path) {
    const { result } = await File.pickFileAsync();
    if (!result) return "cancelled";
    await result.copy(writableFileAt(path), { overwrite: true });
    return "done";
  },
};
