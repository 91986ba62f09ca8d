import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PAIRING_CODE } from '../../../domain/api/api';
import { syncText } from '../../../i18n/sync';
import { AppText, Button, Card, Notice, Section } from '../../../shared/components';
import { api } from '../../../shared/services/api';
import { showToast } from '../../../shared/services/toast';
import { syncNow } from '../../../stores/sync/watchSync';
import { describeFailure } from '../describeProblem';
import { useOtherDevices } from '../hooks/useOtherDevices';

const text = syncText.show;
const HALF = PAIRING_CODE.length / 2;

/** `others` is how many devices were paired when the code was made; more means that it was used. */
function Code({ code, others, onEnd }: { code: string; others: number; onEnd: () => void }): ReactElement {
  const { count = others } = useOtherDevices(true);
  useEffect(() => {
    // Timed from here, since this device's clock may not agree with the server's.
    const timer = setTimeout(() => {
      showToast(text.expired, 'warning');
      onEnd();
    }, PAIRING_CODE.minutes * 60_000);
    return () => clearTimeout(timer);
  }, [onEnd]);
  useEffect(() => {
    if (count <= others) return;
    showToast(syncText.paired, 'success');
    void syncNow();
    onEnd();
  }, [count, others, onEnd]);

  return (
    <>
      <AppText selectable centered variant="display" aria-label={text.spoken(code)} style={styles.code}>
        {`${code.slice(0, HALF)}-${code.slice(HALF)}`}
      </AppText>
      <AppText centered variant="detail" tone="neutral">
        {text.lasts(PAIRING_CODE.minutes)}
      </AppText>
    </>
  );
}

export function ShowCode(): ReactElement {
  const { recount } = useOtherDevices();
  const {
    mutate: show,
    data: shown,
    reset: hide,
    isPending,
    error,
  } = useMutation({
    mutationFn: async () => ({
      code: (await api.syncGroup.createCode()).code,
      others: (await recount()) ?? 0,
    }),
  });

  return (
    <Section title={text.title}>
      <Card>
        <AppText tone="neutral">{text.hint}</AppText>
        {error && <Notice tone="error" message={describeFailure(error)} />}
        {shown ? (
          <Code {...shown} onEnd={hide} />
        ) : (
          <Button label={text.button} busy={isPending} onPress={() => show()} />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
