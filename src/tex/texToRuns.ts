import { TEXT_ACCENTS } from "./accents";
import { findCloser, mathsSpanAt } from "./mathsSpan";
import { mathsToRuns } from "./mathsToRuns";
import { addRuns, addScripts, addText, type Look, plainText, type Run } from "./runs";
import { LETTERS, POINTERS, SIGNS, SWITCHES, WRAPPERS } from "./textCommands";

const NESTING_LIMIT = 50;
const PROSE = /[^\\${]+/y;
const COMMAND = /\\(?:[a-zA-Z]+|[^])?/y;
const ACCENTED = /\s*(?:\{\s*\\?(\p{L})\s*\}|\\([ij])\b(?:\{\}| )?|(\p{L}))/uy;
const COMMAND_END = /\{\}| /y;
const SPACES = /\s*/y;
const SCRIPT = /[\^_](?:\\[a-zA-Z]+|[^\s{\\$])?/y;
const BARE_ARGUMENT = /\s*(?:\\[a-zA-Z]+|[\p{L}\d])/uy;
// In prose, braces are TeX's only around a command, maths, a letter or a protected name. Others are a set.
const GROUPING = /^(?:\s*[\\$]|\p{L}?$|\p{Lu}[\p{L}\d-]*$)/u;

type Cursor = { source: string; at: number };

function take(cursor: Cursor, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = cursor.at;
  const match = pattern.exec(cursor.source);
  if (match) cursor.at = pattern.lastIndex;
  return match;
}

function takeGroup(cursor: Cursor): string | null {
  const { source, at } = cursor;
  const close = source[at] === "{" ? findCloser(source, at + 1, "}") : -1;
  if (close < 0) return null;
  cursor.at = close + 1;
  return source.slice(at + 1, close);
}

function addMaths(runs: Run[], maths: string): boolean {
  try {
    addRuns(runs, mathsToRuns(maths));
    return true;
  } catch {
    return false;
  }
}

/** Authors often write `\alpha_s` or `\bar D` with no dollars. */
function addStrayMaths(runs: Run[], cursor: Cursor, start: number): boolean {
  while (takeGroup(cursor) !== null || take(cursor, SCRIPT));
  const end = cursor.at;
  if (addMaths(runs, cursor.source.slice(start, end))) return true;
  if (take(cursor, BARE_ARGUMENT) && addMaths(runs, cursor.source.slice(start, cursor.at)))
    return true;
  cursor.at = end;
  return false;
}

function runsOfArgument(
  command: string,
  argument: string,
  cursor: Cursor,
  look: Look,
): Run[] | null {
  const runs: Run[] = [];
  if (WRAPPERS.has(command)) return proseToRuns(argument, { ...look, ...WRAPPERS.get(command) });
  if (command === "\\texorpdfstring" && takeGroup(cursor) !== null)
    return proseToRuns(argument, look);
  if (POINTERS.has(command)) addText(runs, `[${argument}]`, look);
  else if (command === "\\url") addText(runs, argument, look);
  else if (command === "\\href")
    addRuns(runs, [...proseToRuns(takeGroup(cursor) ?? "", look), { text: ` (${argument})` }]);
  else if (command === "\\textsuperscript") addScripts(runs, proseToRuns(argument, look), []);
  else if (command === "\\textsubscript") addScripts(runs, [], proseToRuns(argument, look));
  else return null;
  return runs;
}

function textOfCommand(command: string, cursor: Cursor): string | undefined {
  const accented = TEXT_ACCENTS[command] && take(cursor, ACCENTED);
  if (accented)
    return `${accented[1] ?? accented[2] ?? accented[3]}${TEXT_ACCENTS[command]}`.normalize("NFC");
  if (/^\\[%&_#${}\s~]$/.test(command)) return command.charAt(1);
  if (LETTERS.has(command)) take(cursor, COMMAND_END);
  return LETTERS.get(command) ?? SIGNS.get(command);
}

function addCommand(runs: Run[], command: string, cursor: Cursor, look: Look): boolean {
  const start = cursor.at - command.length;
  const text = textOfCommand(command, cursor);
  if (text !== undefined) {
    addText(runs, text, look);
    return true;
  }
  if (command === "\\cal") take(cursor, BARE_ARGUMENT);
  const argument = takeGroup(cursor);
  const wrapped = argument !== null && runsOfArgument(command, argument, cursor, look);
  if (wrapped) addRuns(runs, wrapped);
  return Boolean(wrapped) || addStrayMaths(runs, cursor, start);
}

function typeset(prose: string, follows: string): string {
  if (!/[-`~]/.test(prose) || prose.includes("://")) return prose;
  // A tilde before a number means "about"; elsewhere inside a phrase it is TeX's tie.
  const tie = follows === "" ? /(\.)~|(\S)~(?![\d\s.-])/g : /(\.)~|(\S|^)~(?![\d\s.-])/g;
  return prose
    .replace(/---?/g, (dash) => (dash === "--" ? "–" : "—"))
    .replace(/``(.*?)''/g, "“$1”")
    .replace(tie, "$1$2\u00a0");
}

function proseToRuns(source: string, outerLook: Look): Run[] {
  const runs: Run[] = [];
  const cursor = { source, at: 0 };
  let look = outerLook;
  while (cursor.at < source.length) {
    const start = cursor.at;
    const prose = take(cursor, PROSE)?.[0];
    const span = prose ? null : mathsSpanAt(source, start);
    const command = prose || span ? undefined : take(cursor, COMMAND)?.[0];
    let understood = true;
    if (prose) addText(runs, typeset(prose, source.charAt(start - 1)), look);
    else if (span) {
      cursor.at = span.end;
      understood = addMaths(runs, span.maths);
    } else if (command && SWITCHES.has(command)) {
      look = { ...look, ...SWITCHES.get(command) };
      take(cursor, SPACES);
      addRuns(runs, proseToRuns(takeGroup(cursor) ?? "", look));
    } else if (command) understood = addCommand(runs, command, cursor, look);
    else understood = addGroup(runs, cursor, look);
    if (!understood) addText(runs, source.slice(start, cursor.at), { unparsed: true });
  }
  return runs;
}

/** False for a lone dollar or brace. */
function addGroup(runs: Run[], cursor: Cursor, look: Look): boolean {
  const group = takeGroup(cursor);
  if (group === null) cursor.at++;
  else addRuns(runs, proseToRuns(GROUPING.test(group) ? group : `\\{${group}\\}`, look));
  return group !== null;
}

function nestsTooDeep(source: string): boolean {
  let depth = 0;
  return (source.match(/\\(?:left|right)\b|\\[^]|[{}]/g) ?? []).some((token) => {
    if (token === "{" || token === "\\left") depth++;
    else if (token === "}" || token === "\\right") depth = Math.max(0, depth - 1);
    return depth > NESTING_LIMIT;
  });
}

/** Prose with TeX in it, as styled runs. What cannot be read stays as its source, marked `unparsed`. */
export function texToRuns(text: string): Run[] {
  const source = /[\u0300-\u036f]/.test(text) ? text.normalize("NFC") : text;
  return nestsTooDeep(source) ? [{ text: source, unparsed: true }] : proseToRuns(source, {});
}

/** A user's own words: only the maths in them is read as TeX, and the rest stays exactly as typed. */
export function noteToRuns(note: string): Run[] {
  const runs: Run[] = [];
  let copied = 0;
  for (const { index } of note.matchAll(/\\[^]|\$/g)) {
    const span = index >= copied && mathsSpanAt(note, index);
    if (!span) continue;
    addText(runs, note.slice(copied, index));
    addRuns(runs, texToRuns(note.slice(index, span.end)));
    copied = span.end;
  }
  addText(runs, note.slice(copied));
  return runs;
}

export function texToPlainText(text: string): string {
  return plainText(texToRuns(text));
}
