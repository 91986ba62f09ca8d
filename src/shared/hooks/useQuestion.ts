import { useState } from 'react';

export interface Question<Subject, Answer> {
  subject: Subject;
  /** Null for Cancel. */
  answer: (answer: Answer | null) => void;
}

type Ask<Subject, Answer> = (subject: Subject, signal: AbortSignal) => Promise<Answer | null>;

/** Lets work wait on a dialog: the open question, and the function that asks one. Aborting answers Cancel. */
export function useQuestion<Subject, Answer>(): [Question<Subject, Answer> | null, Ask<Subject, Answer>] {
  const [question, setQuestion] = useState<Question<Subject, Answer> | null>(null);
  const ask: Ask<Subject, Answer> = (subject, signal) =>
    new Promise<Answer | null>((answer) => {
      if (signal.aborted) return answer(null);
      signal.addEventListener('abort', () => answer(null));
      setQuestion({ subject, answer });
    }).finally(() => setQuestion(null));
  return [question, ask];
}
