import { createContext, useContext } from 'react';

export type TimelineSheet =
  | { kind: 'share' }
  | { kind: 'typical' }
  | { kind: 'add'; afterId?: string }
  | { kind: 'options' | 'rename'; momentId: string };

export interface TimelineActions {
  openMoment: (momentId: string) => void;
  /** Null closes the one that is open. */
  showSheet: (sheet: TimelineSheet | null) => void;
  /** Asks for a new moment's name, if the wedding has room for one. */
  startAdding: (afterId?: string) => void;
  /** Brings a new moment's card into view. */
  showAdded: (momentId: string) => void;
}

export const TimelineActionsContext = createContext<TimelineActions | null>(null);

/** The id that was last given to `showAdded`. */
export const AddedMomentContext = createContext<string | undefined>(undefined);

export function useTimelineActions(): TimelineActions {
  const actions = useContext(TimelineActionsContext);
  if (!actions) throw new Error('The Timeline needs its frame');
  return actions;
}
