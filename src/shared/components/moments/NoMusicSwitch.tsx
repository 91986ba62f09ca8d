import type { ReactElement } from 'react';
import { dayText } from '../../../i18n/day';
import { Row } from '../layout/Row';

interface Props {
  value: boolean;
  onChange: (noMusic: boolean) => void;
  disabled?: boolean;
}

export function NoMusicSwitch({ disabled, ...toggle }: Props): ReactElement {
  return (
    <Row icon="mic" label={dayText.noMusic} detail={dayText.noMusicUse} disabled={disabled} toggle={toggle} />
  );
}
