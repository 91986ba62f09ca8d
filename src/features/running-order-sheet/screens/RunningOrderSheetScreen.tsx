import { setStringAsync } from 'expo-clipboard';
import { useMemo, type ReactElement } from 'react';
import type { Wedding } from '../../../domain/wedding/schemas';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import type { ScreenProps } from '../../../navigation/routes';
import { Button, ButtonRow, EmptyState, Screen } from '../../../shared/components';
import { usePrinting } from '../../../shared/services/printing';
import { showToast } from '../../../shared/services/toast';
import { useWedding } from '../../../stores/weddings/weddingsStore';
import { SheetPreview } from '../components/SheetPreview';
import { sheetOf } from '../utils/sheet';
import { sheetHtml } from '../utils/sheetHtml';
import { sheetText } from '../utils/sheetText';

function WeddingSheet({ wedding }: { wedding: Wedding }): ReactElement {
  const sheet = useMemo(() => sheetOf(wedding), [wedding]);
  const print = usePrinting(() => sheetHtml(sheet));
  const copy = async (): Promise<void> => {
    if (await setStringAsync(sheetText(sheet)).catch(() => false)) showToast(text.copied, 'success');
    else showToast(text.copyFailed, 'error');
  };
  return (
    <Screen
      back
      title={text.title}
      scroll={false}
      footer={
        <ButtonRow>
          <Button variant="quiet" icon="copy-outline" label={text.copy} onPress={() => void copy()} />
          <Button
            icon="print"
            label={text.print}
            onPress={() => void print().catch(() => showToast(text.printFailed, 'error'))}
          />
        </ButtonRow>
      }
    >
      <SheetPreview sheet={sheet} />
    </Screen>
  );
}

export function RunningOrderSheetScreen({ route }: ScreenProps<'RunningOrderSheet'>): ReactElement {
  const wedding = useWedding(route.params.weddingId);
  if (wedding?.moments.length) return <WeddingSheet wedding={wedding} />;
  return (
    <Screen back title={text.title}>
      <EmptyState icon="document-text-outline" {...text.empty} />
    </Screen>
  );
}
