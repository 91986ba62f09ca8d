import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { matchesSearch } from '../../../domain/text/text';
import { addTracksText } from '../../../i18n/addTracks';
import { sourcesText } from '../../../i18n/sources';
import { pickAudioFiles } from '../../../music/import';
import { AppText, Button, EmptyState, SearchField, Section } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { dismissImportReport, importFiles, useFileImport } from '../../../stores/music/fileImport';
import { useDeviceMusic } from '../hooks/useDeviceMusic';
import type { TabProps } from '../types';
import { ImportReport } from './ImportReport';
import { SourceTrackList } from './SourceTrackList';

const text = addTracksText.files;

export function FilesTab(moment: TabProps): ReactElement {
  const navigation = useNavigation();
  const isImporting = useFileImport(
    ({ progress }) => progress?.targets.some(({ momentId }) => momentId === moment.momentId) ?? false,
  );
  const onDevice = useDeviceMusic(moment.weddingId);
  const [query, setQuery] = useState('');
  const found = onDevice.filter(({ title, artist, tags }) =>
    matchesSearch(query, `${title} ${artist} ${tags}`),
  );
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function choose(): Promise<void> {
    const picked = await pickAudioFiles({ multiple: !moment.replacedIds }).catch(() =>
      showToast(text.pickerFailed, 'error'),
    );
    if (!picked?.length) return;
    const areAllIn = await importFiles({ ...moment, picked });
    if (areAllIn && isShown.current && navigation.isFocused()) navigation.goBack();
  }
  const finish = (): void => {
    dismissImportReport();
    navigation.goBack();
  };

  const { hint } = moment.replacedIds ? addTracksText.replace : text;
  const chooseButton = <Button icon="add" label={text.choose} onPress={() => void choose()} />;
  const chooser =
    onDevice.length === 0 ? (
      <EmptyState icon="folder-open-outline" title={text.title} hint={hint}>
        {chooseButton}
      </EmptyState>
    ) : (
      <>
        {chooseButton}
        <AppText variant="detail" tone="neutral" centered>
          {hint}
        </AppText>
      </>
    );

  return (
    <SourceTrackList
      {...moment}
      tracks={isImporting ? [] : found}
      empty={query && !isImporting ? <EmptyState icon="search" {...sourcesText.noMatch} /> : null}
      header={
        <>
          <ImportReport onDone={finish} />
          {!isImporting && chooser}
          {!isImporting && onDevice.length > 0 && (
            <Section title={text.onDevice}>
              <SearchField
                label={text.search}
                placeholder={text.searchPlaceholder}
                value={query}
                onChangeText={setQuery}
              />
            </Section>
          )}
        </>
      }
    />
  );
}
