import {
  passAfter,
  planMoment,
  type MomentPlan,
  type Pass,
  type PlayableMoment,
} from '../../../playback/plan';

/** Each track that plays and, in a moment that loops, the first repeat. A join lies between each two. */
export function passesToDraw(moment: PlayableMoment): Pass[] {
  const { passes } = planMoment(moment);
  const last = passes.at(-1);
  const repeat = last && passAfter(moment, last);
  return repeat ? [...passes, repeat] : passes;
}

/** The pass that began last, at a time of the moment, however often it has looped. */
export function passAt(moment: PlayableMoment, { passes }: MomentPlan, momentMs: number): Pass | undefined {
  let pass = passes.findLast(({ startMs }) => startMs <= momentMs);
  while (pass) {
    const next = passAfter(moment, pass);
    if (!next || next.startMs > momentMs) break;
    pass = next;
  }
  return pass;
}
