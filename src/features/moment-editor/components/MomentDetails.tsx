import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain/wedding/limits';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import type { StartTime } from '../../../playback/schedule';
import { Button, ButtonRow, Notice } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsShort } from '../../../shared/hooks/useIsShort';
import { describeStart, formatTimeOfDay } from '../../../shared/utils/describeTime';
import { useTimeField, type Question, type TimeField } from '../hooks/useTimeField';
import { useTypedValue } from '../hooks/useTypedValue';
import type { EditorProps } from '../types';
import { CompactField } from './CompactField';

type Props = Pick<EditorProps, 'moment' | 'editable'>;

const EXAMPLE_TIME = 14 * 60 + 30;
const LONGEST_TIME_TEXT = 30;
/** A phone's field grows with its text. A browser needs `field-sizing`, and an older one `numberOfLines`. */
const GROWS: object = Platform.select({ web: { fieldSizing: 'content' }, default: {} });
const NOTE_LETTERS_PER_LINE = 30;

function NoteField({ moment, editable }: Props): ReactElement {
  const { type, finish } = useTypedValue(moment, 'note');
  const { note } = moment;
  const lines = Math.ceil(note.length / NOTE_LETTERS_PER_LINE) || 1;
  return (
    <CompactField
      multiline
      numberOfLines={Platform.OS === 'web' ? lines : undefined}
      icon="chatbox-ellipses-outline"
      label={text.note.label}
      placeholder={text.note.placeholder}
      hint={note.length > LIMITS.note / 2 ? text.note.used(note.length, LIMITS.note) : undefined}
      value={note}
      maxLength={LIMITS.note}
      readOnly={!editable}
      submitBehavior="blurAndSubmit"
      // Live Mode has room for a sentence, not for a column of short lines.
      onChangeText={(typed) => type(typed, typed.replace(/[\r\n]+/g, ' '))}
      onBlur={finish}
      style={GROWS}
    />
  );
}

function QuestionNotice({ message, answers }: Question): ReactElement {
  if (answers.length === 0) return <Notice tone="error" message={message} />;
  return (
    <Notice message={message}>
      <ButtonRow>
        {answers.map((answer) => (
          <Button key={answer.label} variant="quiet" {...answer} />
        ))}
      </ButtonRow>
    </Notice>
  );
}

/** The fields for a moment's time, length and note. */
export function MomentDetails({
  moment,
  editable,
  start,
}: Props & { start: StartTime | null }): ReactElement {
  const [time, length] = [useTimeField(moment, 'startsAt'), useTimeField(moment, 'lastsMin')];
  const isOneLine = useIsShort();
  const propsOf = ({ input, question }: TimeField): TimeField['input'] & { isInvalid: boolean } => ({
    ...input,
    isInvalid: question?.answers.length === 0,
    readOnly: !editable,
    maxLength: LONGEST_TIME_TEXT,
    selectTextOnFocus: true,
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: 'numbers-and-punctuation',
  });
  return (
    <>
      <View style={[styles.spaced, isOneLine && styles.line]}>
        <View style={[styles.spaced, styles.line, isOneLine && styles.fill]}>
          <View style={styles.fill}>
            <CompactField
              {...propsOf(time)}
              icon="time-outline"
              label={text.startsAt.label}
              placeholder={
                start ? describeStart(start) : text.startsAt.placeholder(formatTimeOfDay(EXAMPLE_TIME))
              }
            />
          </View>
          <View style={styles.length}>
            <CompactField
              {...propsOf(length)}
              icon="hourglass-outline"
              label={text.lastsMin.label}
              placeholder={text.lastsMin.placeholder}
            />
          </View>
        </View>
        <View style={isOneLine && styles.fill}>
          <NoteField moment={moment} editable={editable} />
        </View>
      </View>
      {time.question && <QuestionNotice {...time.question} />}
      {length.question && <QuestionNotice {...length.question} />}
      {start?.isOutOfOrder && !time.isTyping && !time.question && (
        <Notice tone="warning" message={text.startsAt.outOfOrder} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.sm },
  line: { flexDirection: 'row' },
  fill: { flex: 5 },
  length: { flex: 4 },
});
