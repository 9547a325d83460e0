// Sample data: every title, sentence and name made here is invented.
import type { Dice } from "./dice";

const tex = String.raw;

const QUANTITIES = [
  "entanglement entropy",
  "quasinormal modes",
  "soft theorems",
  "anomalous dimensions",
  "instanton corrections",
  "non-invertible symmetries",
  "Krylov complexity",
  "two-loop amplitudes",
  "tidal Love numbers",
  "spectral form factors",
  "Wilson lines",
  "thermal correlators",
  "bootstrap bounds",
  "memory effects",
  "topological defects",
  "Rényi entropies",
  tex`$T\bar{T}$ deformations`,
  tex`$\mathcal{O}(\alpha_s^3)$ corrections`,
  tex`$1/N$ expansions`,
  tex`$\theta$-vacua`,
];
const SETTINGS = [
  "de Sitter space",
  "rotating black holes",
  "matrix models",
  "Calabi–Yau compactifications",
  "open spin chains",
  "heavy-ion collisions",
  "the early universe",
  "neutron star mergers",
  "random circuits",
  "celestial holography",
  "Jackiw–Teitelboim gravity",
  "lattice gauge theory",
  tex`AdS$_3\times S^3$`,
  tex`$\mathcal{N}=4$ super Yang–Mills`,
  tex`$f(R)$ gravity`,
  tex`$B\to K^{*}\nu\bar{\nu}$ decays`,
  tex`the $SU(2)_k$ WZW model`,
  tex`spin-$\frac{1}{2}$ ladders`,
  tex`$\Lambda$CDM cosmology`,
  tex`$\phi^4$ theory in $d=4-\epsilon$`,
];
const METHODS = [
  "localisation",
  "the double copy",
  "effective field theory",
  "tensor networks",
  "resurgence",
  "dispersion relations",
  "integrability",
  "numerical relativity",
  "the replica trick",
  "modular invariance",
];
const RESULTS = [
  tex`$S = A/4G_N + c\,\log A$`,
  tex`$\Delta \geq \frac{d-2}{2}$`,
  tex`$\eta/s = 1/4\pi$`,
  tex`$m_\nu < 0.09$ eV`,
  tex`$\langle T_{\mu\nu}\rangle \propto g_{\mu\nu}$`,
  tex`$\Gamma \sim e^{-8\pi^2/g^2}$`,
  tex`$\lambda_L \leq 2\pi/\beta$`,
];
const GIVEN_NAMES = [
  "Amara",
  "Bastien",
  "Chiyo",
  "Dagný",
  "Emeka",
  "Farida",
  "Goran",
  "Hana",
  "Iñigo",
  "Jun",
  "Kavya",
  "Lucía",
  "Mateusz",
  "Noor",
  "Oriol",
  "Priya",
  "Rafael",
  "Søren",
  "Tamar",
  "Wen",
];
const FAMILY_NAMES = [
  "Aldermoor",
  "Brüggenau",
  "Castelvey",
  "Dunmarrow",
  "Eskelund",
  "Fenwarden",
  "Gallowin",
  "Hoshimura",
  "Ilvestad",
  "Jarnević",
  "Kestrelli",
  "Lindqvarn",
  "Morravel",
  "Nakatsuji",
  "Okonfield",
  "Pellerano",
  "Quenneby",
  "Ravindel",
  "Szélmár",
  "Tavernesi",
];

export const SAMPLE_SECTIONS = [
  "Introduction",
  "Setup",
  "The effective action",
  "One-loop corrections",
  "Resummation",
  "Numerical checks",
  "Strong coupling",
  "Boundary terms",
  "Discussion",
  "Conventions",
];

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function sampleName({ pick }: Dice): string {
  return `${pick(GIVEN_NAMES)} ${pick(FAMILY_NAMES)}`;
}

export function sampleTitle({ pick }: Dice): string {
  const [quantity, setting, method] = [pick(QUANTITIES), pick(SETTINGS), pick(METHODS)];
  return capitalised(
    pick([
      `${quantity} in ${setting}`,
      `${quantity} in ${setting} from ${method}`,
      `A note on ${quantity} in ${setting}`,
      `${method} and ${quantity}: the case of ${setting}`,
      `What ${quantity} can tell us about ${setting}`,
      `${setting} revisited: ${quantity} beyond leading order`,
    ]),
  );
}

function sampleSentence({ pick }: Dice): string {
  const [quantity, setting, method] = [pick(QUANTITIES), pick(SETTINGS), pick(METHODS)];
  return pick([
    `The calculation rests on ${method} and needs no assumption about the spectrum.`,
    `At weak coupling we recover the known results for ${quantity}.`,
    `The same argument applies to ${setting}, where boundary terms can no longer be dropped.`,
    `An independent check through ${method} agrees to the order considered.`,
    `Subleading terms are fixed by symmetry and leave ${quantity} unchanged.`,
    `This settles a tension between ${method} and earlier estimates for ${setting}.`,
    `We keep the regulator finite throughout and remove it only after summing over sectors.`,
    `It is convenient to expand ${quantity} about the saddle point that dominates in ${setting}.`,
  ]);
}

export function sampleAbstract(dice: Dice): string {
  const { pick } = dice;
  return [
    `We study ${pick(QUANTITIES)} in ${pick(SETTINGS)} using ${pick(METHODS)}.`,
    ...new Set([sampleSentence(dice), sampleSentence(dice), sampleSentence(dice)]),
    `Our main result is ${pick(RESULTS)}, which holds to all orders in the coupling.`,
    `We close with consequences for ${pick(SETTINGS)}.`,
  ].join(" ");
}

/** Five different sentences without TeX. */
export function sampleParagraph(dice: Dice): string {
  const sentences = new Set<string>();
  while (sentences.size < 5) {
    const sentence = sampleSentence(dice);
    if (!sentence.includes("$")) sentences.add(sentence);
  }
  return [...sentences].join(" ");
}

export const SAMPLE_NAMES = GIVEN_NAMES.flatMap((given) =>
  FAMILY_NAMES.map((family) => ({ given, family })),
);
