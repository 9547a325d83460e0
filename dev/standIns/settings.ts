import { type PreviewSettings, SETTINGS_ELEMENT_ID } from "../previewSettings";

const element = document.getElementById(SETTINGS_ELEMENT_ID);
if (!element) throw new Error("Open the preview at the address that `npm run dev` prints.");

export const previewSettings: PreviewSettings = JSON.parse(element.textContent);
