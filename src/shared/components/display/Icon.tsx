import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { colors } from '../../constants';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = colors.textSecondary,
}: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
