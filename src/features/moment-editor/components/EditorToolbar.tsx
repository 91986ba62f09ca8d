import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { AppText, Icon, Touchable, type IconName } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import type { Selection } from '../hooks/useTrackSelection';
import type { EditorProps } from '../types';

export type EditorView = 'tracks' | 'settings';

interface Props extends EditorProps {
  selection: Selection;
  view: EditorView;
  /** Left out where the tracks and the settings stand side by side. */
  onView?: (view: EditorView) => void;
  onShuffle: () => void;
}

function Action({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon?: IconName;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.control}>
      {icon && <Icon name={icon} size={18} color={tones.accent.text} />}
      <AppText variant="label" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

function ViewTabs({ view, onView }: Required<Pick<Props, 'view' | 'onView'>>): ReactElement {
  return (
    <View role="tablist" aria-label={text.views.label} style={styles.group}>
      {(['tracks', 'settings'] as const).map((each) => (
        <Touchable
          key={each}
          role="tab"
          aria-label={each === 'settings' ? text.views.settingsName : text.views.tracks}
          aria-selected={each === view}
          onPress={() => onView(each)}
          style={[styles.control, styles.tab, each === view && styles.chosenTab]}
        >
          <AppText variant="label" tone={each === view ? undefined : 'neutral'}>
            {text.views[each]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** Pinned above the tracks, so that the settings and Select are one tap from anywhere in a long list. */
export function EditorToolbar({
  moment,
  editable,
  selection,
  view,
  onView,
  onShuffle,
}: Props): ReactElement | null {
  const { ids, select } = selection;
  const { tracks } = moment;
  const isNarrow = useIsNarrow();
  if (ids) {
    const hasAll = ids.size === tracks.length;
    return (
      <View style={styles.bar}>
        <AppText variant="label" aria-live="polite" style={styles.heading}>
          {text.selection.count(ids.size)}
        </AppText>
        <View style={styles.group}>
          <Action
            label={hasAll ? text.selection.none : text.selection.all}
            onPress={() => select(hasAll ? [] : tracks.map(({ id }) => id))}
          />
          <Action label={text.selection.done} onPress={() => select(null)} />
        </View>
      </View>
    );
  }
  if (tracks.length === 0 && view === 'tracks') return null;
  return (
    <View style={styles.bar}>
      {onView ? (
        <ViewTabs view={view} onView={onView} />
      ) : (
        <AppText variant="label" style={styles.heading}>
          {text.views.tracks}
        </AppText>
      )}
      {editable && view === 'tracks' && (
        <View style={styles.group}>
          {tracks.length > 1 && (
            <Action icon={isNarrow ? undefined : 'shuffle'} label={text.shuffle} onPress={onShuffle} />
          )}
          <Action label={text.selection.start} onPress={() => select([])} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 45,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  group: { flexDirection: 'row' },
  heading: { paddingHorizontal: spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  tab: { paddingTop: 2, borderBottomWidth: 2, borderColor: 'transparent' },
  chosenTab: { borderColor: colors.accent },
});
