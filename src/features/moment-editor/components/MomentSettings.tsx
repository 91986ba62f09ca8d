import type { ReactElement } from 'react';
import { isNoMusic } from '../../../domain/wedding/readiness';
import { DeleteMomentButton } from '../../../shared/components';
import { deleteMoment } from '../../../stores/weddings/deletions';
import type { EditorProps } from '../types';
import { CrossfadeCard } from './CrossfadeCard';
import { FadeOutCard } from './FadeOutCard';
import { LoopCard } from './LoopCard';
import { VolumeCard } from './VolumeCard';

interface Props extends EditorProps {
  isDemo: boolean;
  chosenJoin: number;
  onChooseJoin: (join: number) => void;
}

export function MomentSettings({ isDemo, chosenJoin, onChooseJoin, ...editor }: Props): ReactElement {
  const { id, weddingId, name, tracks } = editor.moment;
  const crossfade = <CrossfadeCard {...editor} chosenJoin={chosenJoin} onChooseJoin={onChooseJoin} />;
  return (
    <>
      {tracks.length > 1 && crossfade}
      {!isNoMusic(editor.moment) && (
        <>
          <FadeOutCard {...editor} />
          <LoopCard {...editor} />
          {/* For a single track this card appears with Loop. It goes below, so that Loop does not move. */}
          {tracks.length === 1 && editor.plan.loops && crossfade}
          <VolumeCard {...editor} />
        </>
      )}
      {editor.editable && (
        <DeleteMomentButton name={name} isDemo={isDemo} remove={() => deleteMoment(weddingId, id)} />
      )}
    </>
  );
}
