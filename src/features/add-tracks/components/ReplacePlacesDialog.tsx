import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { audioKey } from '../../../domain/audio/audioKey';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { addTracksText } from '../../../i18n/addTracks';
import { Dialog, Row } from '../../../shared/components';
import { getWedding } from '../../../stores/weddings/weddingsStore';

const text = addTracksText.replace;

interface Props {
  weddingId: string;
  track: TrackRef;
  chosenIds: string[];
  onChange: (trackIds: string[]) => void;
}

/** Asks, once, where to replace a song that the wedding plays in several places. */
export function ReplacePlacesDialog({ weddingId, track, chosenIds, onChange }: Props): ReactElement {
  const { goBack } = useNavigation();
  const places = (getWedding(weddingId)?.moments ?? []).flatMap(({ name, tracks }) =>
    tracks.flatMap((other, index) => (audioKey(other) === audioKey(track) ? { ...other, name, index } : [])),
  );
  const [isOpen, setIsOpen] = useState(places.length > 1);
  function leave(): void {
    setIsOpen(false);
    goBack();
  }
  return (
    <Dialog
      visible={isOpen}
      title={text.where(track.title)}
      message={text.places(places.length)}
      confirmLabel={text.chooseSong}
      onConfirm={chosenIds.length > 0 ? () => setIsOpen(false) : leave}
      onCancel={leave}
    >
      {places.map(({ id, name, index, title }) => (
        <Row
          key={id}
          label={name}
          detail={text.place(index + 1, title)}
          toggle={{
            value: chosenIds.includes(id),
            onChange: (isOn) =>
              onChange(isOn ? [...chosenIds, id] : chosenIds.filter((other) => other !== id)),
          }}
        />
      ))}
    </Dialog>
  );
}
