import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { joinRequestSchema, PAIRING_CODE } from '../../../domain/api/api';
import { syncText } from '../../../i18n/sync';
import { Button, Card, Field, Section } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { joinGroup } from '../../../stores/sync/syncActions';
import { describeFailure } from '../describeProblem';
import { useOtherDevices } from '../hooks/useOtherDevices';

const text = syncText.join;

export function EnterCode(): ReactElement {
  const { recount } = useOtherDevices();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { code: '' },
  });

  const pair = handleSubmit(async ({ code }) => {
    try {
      await joinGroup(code);
    } catch (error) {
      return setError('code', { type: 'server', message: describeFailure(error) });
    }
    reset();
    showToast(syncText.paired, 'success');
    void recount();
  });

  return (
    <Section title={text.title}>
      <Card>
        <Controller
          control={control}
          name="code"
          render={({ field, fieldState: { error } }) => (
            <Field
              label={text.field}
              hint={text.hint}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="go"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={formState.isSubmitting ? undefined : () => void pair()}
              error={error && (error.type === 'server' ? error.message : text.rule(PAIRING_CODE.length))}
            />
          )}
        />
        <Button
          variant="quiet"
          label={text.button}
          busy={formState.isSubmitting}
          onPress={() => void pair()}
        />
      </Card>
    </Section>
  );
}
