import type { ComponentProps, ReactElement } from 'react';
import { momentEditorText } from '../../../i18n/momentEditor';
import type { Excerpt } from '../../../playback/excerpts';
import { Button } from '../../../shared/components';
import type { EditorProps } from '../types';

interface Props extends Partial<Pick<ComponentProps<typeof Button>, 'label' | 'disabled' | 'style'>> {
  /** Identifies the preview, and is the button's accessible name and default label. */
  name: string;
  preview: EditorProps['preview'];
  hidesIcon?: boolean;
  excerpt: () => Excerpt | null;
}

/** Plays a part of the moment, and reads "Stop" while it does. */
export function PreviewButton({
  name,
  label = name,
  preview,
  excerpt,
  hidesIcon,
  ...button
}: Props): ReactElement {
  const isPlaying = preview.playing === name;
  const icon = isPlaying ? 'stop' : 'play';
  return (
    <Button
      {...button}
      variant="quiet"
      icon={hidesIcon ? undefined : icon}
      label={isPlaying ? momentEditorText.stop : label}
      accessibilityLabel={isPlaying ? momentEditorText.stop : name}
      onPress={() => preview.toggle(name, excerpt())}
    />
  );
}
