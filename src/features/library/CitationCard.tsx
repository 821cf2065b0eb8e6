import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/controls/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { Card, CardSection } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { useAction } from '@/components/useAction';
import { masterStrings as strings } from '@/core/i18n/library';
import { SPACING, TOUCH_TARGET } from '@/core/theme/dimensions';
import type { Master } from '@/domain/masters/master';
import { useAppState } from '@/stores/app-context';

const LONG_CITATION_LENGTH = 400;
/** A regional master's citation is an introduction and one paragraph for each site. */
const COLLAPSED_PARAGRAPH_COUNT = 2;
const COLLAPSED_LINE_COUNT = 5;

export function CitationCard({ master }: { master: Master }): ReactElement {
  const { sourceText, origin, version, chronologyType } = master;
  const { clipboard } = useAppState().services;
  const showToast = useToast();
  const [isExpanded, setIsExpanded] = useState(false);
  const copy = useAction(async () => {
    await clipboard.writeText(sourceText);
    showToast(strings.citationCopied);
  }, strings.copyFailed);

  const isLong = sourceText.length > LONG_CITATION_LENGTH;
  const isCollapsed = isLong && !isExpanded;
  const paragraphs = (sourceText || strings.noSource)
    .split(/\n+/)
    .slice(0, isCollapsed ? COLLAPSED_PARAGRAPH_COUNT : undefined);

  return (
    <Card>
      <CardSection>
        <Row wrap justify="space-between" style={styles.buttonRow}>
          <AppText variant="bodyStrong" role="heading">
            {strings.source}
          </AppText>
          {sourceText !== '' && (
            <Button label={strings.copyCitation} variant="text" icon={Copy} onPress={copy.run} />
          )}
        </Row>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : 0}>
            {paragraph}
          </AppText>
        ))}
        <Row wrap justify="space-between" style={styles.buttonRow}>
          <AppText variant="detail" color="foregroundMuted">
            {origin === 'own'
              ? strings.ownMasterNote
              : strings.version(version, chronologyType === 'regional')}
          </AppText>
          {isLong && (
            <Button
              label={isExpanded ? strings.shortenCitation : strings.showFullCitation}
              variant="text"
              icon={isExpanded ? ChevronUp : ChevronDown}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      </CardSection>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target of the button reaches into the padding.
  buttonRow: {
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACING.sm,
    rowGap: 0,
    alignContent: 'center',
  },
});
