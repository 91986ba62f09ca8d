import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadinessProblem } from '../../../domain/readiness';
import { readinessText as text } from '../../../i18n/readiness';
import { AppText, Card, Icon, type IconName } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import { describeReadinessProblem } from '../../../shared/utils/describeReadiness';

const ICONS: Record<ReadinessProblem['kind'], IconName> = {
  emptyMoment: 'musical-notes-outline',
  needsDownload: 'cloud-download-outline',
  missing: 'document-outline',
  unauthorised: 'lock-closed-outline',
};

interface Props {
  problem: ReadinessProblem;
  fix: ReactElement;
  /** How the fix is going. */
  children?: ReactNode;
}

export function ProblemFrame({ problem, fix, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Icon name={ICONS[problem.kind]} size={22} color={tones.warning.text} />
        <View style={styles.words}>
          <AppText variant="label">{describeReadinessProblem(problem)}</AppText>
          {problem.kind !== 'emptyMoment' && (
            <AppText variant="detail" tone="neutral">
              {text.inMoment(problem.moment.name)}
            </AppText>
          )}
        </View>
        {fix}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  words: { flex: 1, minWidth: 130, gap: 2 },
});
