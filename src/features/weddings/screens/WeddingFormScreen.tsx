import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { updateWedding } from '../../../domain/wedding/changes';
import { LIMITS } from '../../../domain/wedding/limits';
import { isNoMusic } from '../../../domain/wedding/readiness';
import { copyMoments } from '../../../domain/wedding/records';
import {
  weddingDateSchema,
  weddingNameSchema,
  type Moment,
  type Wedding,
} from '../../../domain/wedding/schemas';
import { withSuffix } from '../../../domain/text/text';
import { commonText } from '../../../i18n/common';
import { weddingsText } from '../../../i18n/weddings';
import type { RootStackParams, ScreenProps } from '../../../navigation/routes';
import {
  Button,
  ButtonRow,
  DateField,
  DiscardGuard,
  Field,
  Notice,
  Screen,
} from '../../../shared/components';
import { newId } from '../../../shared/utils/newId';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { createWedding, editWedding } from '../../../stores/weddings/weddingEdits';
import { useWedding } from '../../../stores/weddings/weddingsStore';

const text = weddingsText.form;

/** A browser reads a year typed as "27" as the year 27. */
const hasShortYear = (date: string | null): boolean => date?.startsWith('0') ?? false;

const formSchema = z.object({
  name: weddingNameSchema,
  date: weddingDateSchema.refine((date) => !hasShortYear(date)),
});

type Details = z.infer<typeof formSchema>;

function startingDetails(mode: RootStackParams['WeddingForm']['mode'], source?: Wedding): Details {
  if (!source) return { name: '', date: null };
  if (mode === 'rename') return { name: source.name, date: source.date };
  return { name: withSuffix(source.name, text.copySuffix, LIMITS.weddingName), date: null };
}

/** A moment that had songs must show as lacking music, even if its "No music here" was left on. */
const emptied = (moment: Moment): Moment => ({ ...moment, noMusic: isNoMusic(moment), tracks: [] });

export function WeddingFormScreen({ route }: ScreenProps<'WeddingForm'>): ReactElement {
  const { mode, weddingId = '', withoutMusic } = route.params;
  const navigation = useNavigation();
  const source = useWedding(weddingId);
  const [saved, setSaved] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: startingDetails(mode, source),
  });

  // Leaves only after the render that lifts the DiscardGuard.
  useEffect(() => {
    if (!saved) return;
    if (mode === 'rename') navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [saved, mode, navigation]);

  const { dirtyFields } = formState;
  const save = handleSubmit((details) => {
    // Another device may have changed the other field while the form was open.
    const changed = {
      ...(dirtyFields.name && { name: details.name }),
      ...(dirtyFields.date && { date: details.date }),
    };
    const moments = (source?.moments ?? []).map((moment) => (withoutMusic ? emptied(moment) : moment));
    const result =
      mode === 'rename'
        ? editWedding(weddingId, updateWedding(changed))
        : createWedding({ ...details, moments: copyMoments(moments, newId) });
    if (!result.ok) return setError('root', { message: result.message });
    if (mode !== 'rename') updateSettings({ demoSeen: true });
    setSaved(true);
  });

  return (
    <Screen
      back
      title={text.titles[mode]}
      footer={
        <ButtonRow>
          <Button variant="quiet" label={commonText.cancel} onPress={() => navigation.goBack()} />
          <Button
            label={commonText.save}
            disabled={saved || formState.isSubmitting}
            onPress={() => void save()}
          />
        </ButtonRow>
      }
    >
      {formState.errors.root?.message && <Notice tone="error" message={formState.errors.root.message} />}
      {mode === 'duplicate' && source && (
        <Notice message={text.copyHint[withoutMusic ? 'withoutMusic' : 'whole'](source.name)} />
      )}
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <Field
            autoFocus
            autoCapitalize="words"
            label={text.name}
            placeholder={text.namePlaceholder}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && commonText.nameRule(LIMITS.weddingName)}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={text.date}
            hint={text.dateHint}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && (hasShortYear(field.value) ? text.shortYear : text.noSuchDay)}
          />
        )}
      />
      <DiscardGuard hasChanges={formState.isDirty && !saved} {...text.discard} />
    </Screen>
  );
}
