import type { FieldLabels } from './FieldFrame';

export interface DateFieldProps extends FieldLabels {
  /** A calendar day as yyyy-MM-dd. */
  value: string | null;
  onChange: (value: string | null) => void;
}
