import type { ComponentProps, ReactElement } from 'react';
import { Field } from './Field';

export function SearchField(props: ComponentProps<typeof Field>): ReactElement {
  return <Field inputMode="search" autoCorrect={false} {...props} />;
}
