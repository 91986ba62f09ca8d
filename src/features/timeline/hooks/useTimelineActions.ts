import { createContext, useContext } from 'react';

export type TimelineSheet = { kind: 'add' | 'share' } | { kind: 'options' | 'rename'; momentId: string };

export interface TimelineActions {
  openMoment: (momentId: string) => void;
  /** Null closes the one that is open. */
  showSheet: (sheet: TimelineSheet | null) => void;
}

export const TimelineActionsContext = createContext<TimelineActions | null>(null);

export function useTimelineActions(): TimelineActions {
  const actions = useContext(TimelineActionsContext);
  if (!actions) throw new Error('The Timeline needs its frame');
  return actions;
}
