import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type IconName } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';

interface Props {
  icon: IconName;
  title: string;
  details?: string[];
  /** The fixes, and how they are going. */
  children: ReactNode;
}

export function ProblemFrame({ icon, title, details = [], children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Icon name={icon} size={22} color={tones.warning.text} />
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          {details.map((detail, line) => (
            <AppText key={line} variant="detail" tone="neutral">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
