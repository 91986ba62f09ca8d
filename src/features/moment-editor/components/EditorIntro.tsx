import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateMoment } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { rulesText } from '../../../i18n/rules';
import { startTimes, timingOf } from '../../../playback/schedule';
import { EmptyState, NoMusicSwitch, Notice } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { repeatMusic } from '../../../stores/weddings/repeatMusic';
import type { EditorProps } from '../types';
import { MomentDetails } from './MomentDetails';

interface Props extends EditorProps {
  moments: Moment[];
}

/** What stands above a moment's songs. */
export function EditorIntro({ moment, moments, editable }: Props): ReactElement {
  const { shortage } = timingOf(moment);
  const isEmpty = moment.tracks.length === 0;
  return (
    <View style={styles.stack}>
      {!editable && <Notice tone="warning" message={rulesText.readOnly} />}
      <MomentDetails
        moment={moment}
        editable={editable}
        start={startTimes(moments)[moments.indexOf(moment)] ?? null}
      />
      {shortage && (
        <Notice
          tone="warning"
          message={text.shortage(dayText.shortage.amount(shortage))}
          action={
            editable ? { label: dayText.shortage.repeat, onPress: () => repeatMusic(moment) } : undefined
          }
        />
      )}
      {isEmpty && (
        <NoMusicSwitch
          value={moment.noMusic}
          disabled={!editable}
          onChange={(noMusic) => editOrToast(moment.weddingId, updateMoment(moment.id, { noMusic }))}
        />
      )}
      {isEmpty && !moment.noMusic && <EmptyState {...text.noTracks} />}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm, marginTop: spacing.sm } });
