import { useState, type ReactElement } from 'react';
import type { LookAlike } from '../../../domain/audio/sameSong';
import { readinessText } from '../../../i18n/readiness';
import type { Question } from '../../hooks/useQuestion';
import { describeSong } from '../../utils/describeSong';
import { Dialog } from '../overlays/Dialog';
import { Row } from '../layout/Row';

const text = readinessText.lookAlikes;

export type LookAlikesQuestion = Question<LookAlike[], LookAlike[]>;

export function LookAlikesDialog({ subject, answer }: LookAlikesQuestion): ReactElement {
  const withChoice = (others: LookAlike[], choice: LookAlike): LookAlike[] => [
    ...others.filter(({ track }) => track !== choice.track),
    choice,
  ];
  const [chosen, setChosen] = useState(() =>
    subject.filter(({ isSuggested }) => isSuggested).reduce(withChoice, []),
  );
  return (
    <Dialog
      title={text.title(subject.length)}
      message={text.message}
      confirmLabel={text.use(chosen.length)}
      onConfirm={() => answer(chosen)}
      onCancel={() => answer(null)}
    >
      {subject.map((lookAlike, index) => (
        <Row
          key={index}
          label={lookAlike.song.fileName}
          detail={text.inPlaceOf(
            describeSong({ ...lookAlike.track, fileName: lookAlike.track.fileName || lookAlike.track.title }),
          )}
          toggle={{
            value: chosen.includes(lookAlike),
            onChange: (isOn) =>
              setChosen(isOn ? withChoice(chosen, lookAlike) : chosen.filter((other) => other !== lookAlike)),
          }}
        />
      ))}
    </Dialog>
  );
}
