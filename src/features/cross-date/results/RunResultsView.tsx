import { type ReactElement, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Banner } from '@/components/feedback/Banner';
import { LIST_CONTENT_STYLE, ScreenContainer } from '@/components/layout/ScreenContainer';
import { crossDateStrings as strings } from '@/core/i18n/cross-date';
import { SPACING } from '@/core/theme/dimensions';
import type { RunResults } from '@/db/cross-date-repository';
import type { MasterTable } from '@/domain/analyses/master-table';
import { hasConstantWidths } from '@/domain/analyses/next-steps';

import { AcceptBar } from './AcceptBar';
import { CandidateTable } from './CandidateTable';
import { RunSummary } from './RunSummary';
import { StatisticsCard } from './StatisticsCard';
import { usePositionSelection } from './usePositionSelection';
import { OverlayCard } from '../overlay/OverlayCard';

type RunResultsViewProps = { results: RunResults; table: MasterTable; header: ReactElement };

export function RunResultsView({ results, table, header }: RunResultsViewProps): ReactElement {
  const { widthsUm } = results.run;
  const selection = usePositionSelection(results, table);
  const { shownPosition, acceptedEndYear } = selection;
  const selectedEndYear = selection.selectedPosition?.endYear;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const overlayTopRef = useRef(0);
  const reducesMotion = useReducedMotion();

  /** The overlay lies above the table, out of view of its lower rows. */
  function selectRow(endYear: number): void {
    selection.selectRow(endYear);
    scrollRef.current?.scrollTo({ y: overlayTopRef.current, animated: !reducesMotion });
  }

  const footer = shownPosition && (
    <AcceptBar
      results={results}
      table={table}
      endYear={selectedEndYear ?? null}
      isAccepted={selectedEndYear === acceptedEndYear}
    />
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      <ScrollView ref={scrollRef} contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}>
        <RunSummary results={results} selectedMasterId={table.masterId} />
        {shownPosition ? (
          <>
            <View onLayout={(event) => (overlayTopRef.current = event.nativeEvent.layout.y)}>
              <OverlayCard
                widthsUm={widthsUm}
                table={table}
                position={shownPosition}
                isSelected={selectedEndYear !== undefined}
                viewportKey={selection.viewportKey}
                onShiftTo={selection.shiftTo}
              />
            </View>
            <CandidateTable {...{ table, selectedEndYear, acceptedEndYear }} onSelect={selectRow} />
            <StatisticsCard widthsUm={widthsUm} table={table} endYear={shownPosition.endYear} />
          </>
        ) : (
          !hasConstantWidths(widthsUm) && <Banner tone="info" message={strings.noOverlap} />
        )}
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
