/** The right-to-left scripts, and the marks that change the direction of text. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
/** A name's own isolates could close ours early, or leave it open. */
const ISOLATES = /[\u2066-\u2069]/g;

/** A user's name or title, for use inside a line of other words, whose order a Hebrew or Arabic one would scramble. */
export const isolated = (name: string): string =>
  RIGHT_TO_LEFT.test(name) ? `\u2068${name.replace(ISOLATES, '')}\u2069` : name;

export const quoted = (name: string): string => `“${isolated(name)}”`;
