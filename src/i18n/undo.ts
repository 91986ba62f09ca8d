import { counted } from './common';
import { quoted } from './names';

/** One by its name, several by their number. */
export const namedOrCounted = (names: string[], noun: string): string =>
  names.length === 1 ? quoted(names[0] ?? '') : counted(names.length, noun);

const MOMENT_FIELDS: Record<string, string> = {
  name: 'name',
  note: 'note',
  startsAt: 'time',
  lastsMin: 'length',
  fadeOutSec: 'fade-out',
  crossfadeSec: 'crossfade',
  loopMode: 'loop',
  volumeDb: 'volume',
};

export const undoText = {
  undo: 'Undo',
  redo: 'Redo',
  done: {
    undo: (step: string): string => `Undid ${step}.`,
    redo: (step: string): string => `Redid ${step}.`,
  },
  refused: {
    undo: (step: string, reason: string): string => `Could not undo ${step}. ${reason}`,
    redo: (step: string, reason: string): string => `Could not redo ${step}. ${reason}`,
  },
  overtaken: 'It has since been changed elsewhere.',
  partly: (step: string): string => `${step}, except what has since been changed elsewhere`,
  lists: {
    editTracks: (names: string[]): string => `the changes to ${namedOrCounted(names, 'track')}`,
    addMoments: (names: string[]): string => `adding ${namedOrCounted(names, 'moment')}`,
    removeMoments: (names: string[]): string => `deleting ${namedOrCounted(names, 'moment')}`,
    addTracks: (names: string[]): string => `adding ${namedOrCounted(names, 'track')}`,
    removeTracks: (names: string[]): string => `removing ${namedOrCounted(names, 'track')}`,
    moveTracks: (names: string[]): string => `moving ${namedOrCounted(names, 'track')}`,
  },
  momentField: (field: string, name: string): string =>
    `the change to the ${MOMENT_FIELDS[field] ?? 'settings'} of ${quoted(name)}`,
  trackOrder: (name: string): string => `reordering the tracks of ${quoted(name)}`,
  whole: {
    details: 'the change of name or date',
    momentOrder: 'moving a moment',
    weddingFile: 'the changes from a wedding file',
  },
};
