import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { backupsText } from '../../../i18n/backups';
import { AppText, Badge, Button, ButtonRow, Card } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { Removal, StorageItem } from '../storageItems';

interface Props {
  item: StorageItem;
  onRemove: (removal: Removal) => void;
}

export function StorageCard({ item: { name, isDeleted, details, removals }, onRemove }: Props): ReactElement {
  return (
    <Card role="group" aria-label={name}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="detail" tone="neutral">
            {details.join(' · ')}
          </AppText>
        </View>
        {isDeleted && <Badge label={backupsText.deleted} tone="error" />}
      </View>
      {removals.length > 0 && (
        <ButtonRow>
          {removals.map((removal) => (
            <Button
              key={removal.label}
              variant="quiet"
              label={removal.label}
              accessibilityLabel={removal.fullLabel}
              onPress={() => onRemove(removal)}
            />
          ))}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1, gap: spacing.xs },
});
