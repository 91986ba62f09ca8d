import { useState } from 'react';
import { updateMoment } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { editWedding } from '../../../stores/weddings/weddingEdits';

interface SliderSetting {
  slider: { value: number; onChange: (value: number) => void; onCommit: (value: number) => void };
  /** Why the last value was turned down. */
  refusal: string | undefined;
}

/** A slider's value: the picture follows the thumb, and the edit is made when it is let go. */
export function useSliderSetting(
  moment: Moment,
  field: 'fadeOutSec' | 'crossfadeSec' | 'volumeDb',
): SliderSetting {
  const [held, setHeld] = useState<number>();
  const [refused, setRefused] = useState<{ moment: Moment; message: string }>();
  const onCommit = (value: number): void => {
    const result = editWedding(moment.weddingId, updateMoment(moment.id, { [field]: value }));
    setRefused(result.ok ? undefined : { moment, message: result.message });
    setHeld(undefined);
  };
  return {
    slider: { value: held ?? moment[field], onChange: setHeld, onCommit },
    // Any later edit, such as a new trim, may have removed the reason.
    refusal: refused?.moment === moment ? refused.message : undefined,
  };
}
