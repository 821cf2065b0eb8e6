import Locate from 'lucide-react-native/icons/locate';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { WidthChart } from '@/components/graphics/WidthChart';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { ringEditorStrings as strings } from '@/core/i18n/ring-editor';
import { SPACING } from '@/core/theme/dimensions';

import { NumberDialog } from './NumberDialog';
import type { RingHistory } from './useRingHistory';

export function RingChartCard({ history }: { history: RingHistory }): ReactElement {
  const { draft, selectedIndex, selectRing } = history;
  const { widthsUm } = draft;
  const [isAskingForRing, setIsAskingForRing] = useState(false);
  return (
    <Card style={styles.card}>
      <CardSection style={styles.section}>
        <Row wrap justify="space-between">
          <AppText variant="bodyStrong" aria-live="polite">
            {strings.selection(selectedIndex + 1, widthsUm[selectedIndex]!)}
          </AppText>
          <Button
            variant="text"
            icon={Locate}
            label={strings.goTo.title}
            onPress={() => setIsAskingForRing(true)}
          />
        </Row>
        <WidthChart
          widthsUm={widthsUm}
          startYear={null}
          height={112}
          markedRingIndex={selectedIndex}
        />
      </CardSection>
      {isAskingForRing && (
        <NumberDialog
          title={strings.goTo.title}
          label={strings.goTo.label}
          confirmLabel={strings.goTo.confirm}
          minimum={1}
          maximum={widthsUm.length}
          onClose={() => setIsAskingForRing(false)}
          onConfirm={(ringNumber) => selectRing(ringNumber - 1)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  section: { gap: 0, paddingTop: 0, paddingBottom: SPACING.sm },
});
