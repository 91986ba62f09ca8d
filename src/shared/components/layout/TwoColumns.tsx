import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { screenContent } from './Screen';

interface Props {
  /** Scrolls by itself beside the list. Left out on phones. */
  panel?: ReactNode;
  panelWidth: `${number}%`;
  /** A list. */
  children: ReactNode;
}

export function TwoColumns({ panel, panelWidth, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.list}>{children}</View>
      {!!panel && (
        <View style={{ width: panelWidth }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[screenContent, styles.panel]}
          >
            {panel}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
  panel: { paddingLeft: 0 },
});
