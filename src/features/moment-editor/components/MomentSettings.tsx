import type { ReactElement } from 'react';
import { Card, DeleteMomentButton } from '../../../shared/components';
import { deleteMoment } from '../../../stores/weddings/deletions';
import type { EditorProps } from '../types';
import { CrossfadeCard } from './CrossfadeCard';
import { FadeOutCard } from './FadeOutCard';
import { LoopCard } from './LoopCard';
import { NameField, NoteField } from './MomentFields';
import { VolumeCard } from './VolumeCard';

interface Props extends EditorProps {
  isDemo: boolean;
  chosenJoin: number;
  onChooseJoin: (join: number) => void;
}

export function MomentSettings({ isDemo, chosenJoin, onChooseJoin, ...editor }: Props): ReactElement {
  const { id, weddingId, name } = editor.moment;
  return (
    <>
      <CrossfadeCard {...editor} chosenJoin={chosenJoin} onChooseJoin={onChooseJoin} />
      <FadeOutCard {...editor} />
      <LoopCard {...editor} />
      <VolumeCard {...editor} />
      <Card>
        <NameField {...editor} />
        <NoteField {...editor} />
      </Card>
      {editor.editable && (
        <DeleteMomentButton name={name} isDemo={isDemo} remove={() => deleteMoment(weddingId, id)} />
      )}
    </>
  );
}
