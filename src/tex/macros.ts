const tex = String.raw;

const upright = (names: string): [string, string][] =>
  names.split(" ").map((name) => [name, tex`\operatorname{${name}}`]);
const units = (names: string): [string, string][] =>
  names
    .split(" ")
    .flatMap((name): [string, string][] =>
      [name, name.toLowerCase()].map((alias) => [alias, tex`\,\mathrm{${name}}`]),
    );
const aliases = (names: string, meaning: string): [string, string][] =>
  names.split(" ").map((name) => [name, meaning]);

/** Commands of common packages and journal classes. An author's private macro is never guessed. */
export const MACROS: [name: string, meaning: string][] = [
  ...upright("Tr tr diag rank sgn sech erf Ai Det Vol poly polylog SU SO SL GL Sp U AdS dS"),
  ...units("eV keV MeV GeV TeV PeV kpc Mpc Gpc"),
  ...aliases("Msun msun Msol msol", tex`\mathrm{M}_\odot`),
  ...aliases("mbox textsc textsl", tex`\text{#1}`),
  ...aliases("ensuremath lowercase", "{#1}"),
  ...aliases("boldmath unboldmath xspace protect notag nonumber", ""),
  ...aliases("mathbbm mathds", tex`\mathbb`),
  ...aliases("nicefrac sfrac", tex`\frac`),
  ...aliases("lsim la", tex`\lesssim`),
  ...aliases("gsim ga", tex`\gtrsim`),
  ...aliases("LCDM lcdm", tex`\Lambda\mathrm{CDM}`),
  ...["Bar", "Hat", "Tilde", "Check", "Vec", "Dot"].map((name): [string, string] => [
    name,
    `\\${name.toLowerCase()}`,
  ]),
  ...["alpha", "beta", "gamma", "delta", "mu", "nu", "pi", "tau"].map((name): [string, string] => [
    `up${name}`,
    `\\mathrm{\\${name}}`,
  ]),
  ["eps", tex`\epsilon`],
  ["slashed", tex`\cancel`],
  ["openone", tex`\mathbb{1}`],
  ["abs", "|#1|"],
  ["norm", tex`\|#1\|`],
  ["expval", tex`\langle #1\rangle`],
  ["order", tex`\mathcal{O}(#1)`],
  ["dd", tex`\mathrm{d}`],
  ["SI", tex`#1\,\mathrm{#2}`],
  ["si", tex`\mathrm{#1}`],
  ["num", tex`\mathrm{#1}`],
  ["ion", tex`\text{#1\,#2}`],
  ["sun", tex`\odot`],
  ["earth", tex`\oplus`],
  ["arcdeg", tex`^\circ`],
  ["arcmin", "{'}"],
  ["arcsec", "{''}"],
  ["micron", tex`\mathrm{\mu m}`],
  ["kms", tex`\,\mathrm{km\,s^{-1}}`],
];
