import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ownWeddings } from '../../../domain/tiers/tiers';
import { weddingFileText } from '../../../i18n/weddingFile';
import { weddingsText as text } from '../../../i18n/weddings';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Row,
  Screen,
  screenContent,
  SearchField,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useToday } from '../../../shared/hooks/useToday';
import { useTier } from '../../../stores/billing/entitlementStore';
import { updateSettings } from '../../../stores/persistence/settingsStore';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import { WeddingCard } from '../components/WeddingCard';
import { WeddingOptions } from '../components/WeddingOptions';
import { useOpenWeddingForm } from '../hooks/useOpenWeddingForm';
import { listWeddings } from '../utils/listWeddings';

const SEARCHABLE_FROM = 6;

export function WeddingsScreen(): ReactElement {
  const navigation = useNavigation();
  const openForm = useOpenWeddingForm();
  const byId = useWeddings((state) => state.byId);
  const isPro = useTier() === 'pro';
  const today = useToday();
  const [query, setQuery] = useState('');
  // A search left behind would hide a wedding that is restored, opened or made elsewhere.
  useFocusEffect(useCallback(() => () => setQuery(''), []));
  const [optionsId, setOptionsId] = useState('');

  const all = useMemo(() => Object.values(byId), [byId]);
  const listed = useMemo(() => listWeddings(all, query, today), [all, query, today]);
  const columns = useIsWide() && all.length > 1 ? 2 : 1;
  const optionsWedding = byId[optionsId];

  const create = (): void => openForm({ mode: 'create' });
  const open = (activeWeddingId: string): void => {
    updateSettings({ activeWeddingId });
    navigation.navigate('Timeline', { screen: 'TimelineHome', pop: true });
  };
  const openFile = {
    label: weddingFileText.open.title,
    onPress: () => navigation.navigate('OpenWeddingFile'),
  };

  const header = [
    isPro && (
      <Row
        key="summary"
        icon="briefcase"
        {...text.proSummary}
        onPress={() => navigation.navigate('ProSummary')}
      />
    ),
    !isPro && ownWeddings(all).length > 1 && <Notice key="cap" message={text.overCap} />,
    (all.length >= SEARCHABLE_FROM || query !== '') && (
      <SearchField
        key="search"
        label={text.search}
        placeholder={text.searchPlaceholder}
        value={query}
        onChangeText={setQuery}
      />
    ),
  ].filter(Boolean);

  return (
    <Screen
      title={text.title}
      scroll={false}
      wide={columns > 1}
      actions={
        all.length > 0 && (
          <>
            <IconButton icon="folder-open-outline" caption={weddingFileText.open.short} {...openFile} />
            <IconButton icon="add-circle" size={32} tone="accent" label={text.add} onPress={create} />
          </>
        )
      }
    >
      <FlatList
        key={columns}
        numColumns={columns}
        data={listed}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={columns > 1 && styles.half}>
            <WeddingCard
              wedding={item}
              today={today}
              onOpen={() => open(item.id)}
              onOptions={() => setOptionsId(item.id)}
            />
          </View>
        )}
        ListHeaderComponent={header.length > 0 ? <View style={styles.header}>{header}</View> : undefined}
        ListEmptyComponent={
          all.length > 0 ? (
            <EmptyState icon="search" {...text.noMatch} />
          ) : (
            <EmptyState icon="heart-outline" {...text.empty}>
              <Button icon="add" label={text.create} onPress={create} />
              <Button variant="quiet" icon="folder-open-outline" {...openFile} />
              <Button
                variant="quiet"
                icon="sync"
                label={text.fromSync}
                onPress={() => navigation.navigate('Sync')}
              />
              <Button
                variant="quiet"
                icon="time-outline"
                label={text.fromBackup}
                onPress={() => navigation.navigate('Backups')}
              />
            </EmptyState>
          )
        }
        keyboardShouldPersistTaps="handled"
        columnWrapperStyle={columns > 1 ? styles.pair : undefined}
        contentContainerStyle={screenContent}
      />
      {optionsWedding && <WeddingOptions wedding={optionsWedding} onClose={() => setOptionsId('')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  pair: { marginHorizontal: -spacing.md / 2 },
  half: { width: '50%', paddingHorizontal: spacing.md / 2 },
});
