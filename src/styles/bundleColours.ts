export const BUNDLE_COLOURS = [
  { name: "Blue", colour: "#3B82F6" },
  { name: "Green", colour: "#22A55B" },
  { name: "Amber", colour: "#E59A0B" },
  { name: "Red", colour: "#E5484D" },
  { name: "Violet", colour: "#8B5CF6" },
  { name: "Grey", colour: "#8A837D" },
] as const;
