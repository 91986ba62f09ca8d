import type { Moment } from '../../../domain/schemas';

export interface EditorProps {
  moment: Moment;
  editable: boolean;
}
