import type { FieldWords } from './FieldFrame';

export interface DateFieldProps extends FieldWords {
  /** A calendar day as yyyy-MM-dd. */
  value: string | null;
  onChange: (value: string | null) => void;
}
