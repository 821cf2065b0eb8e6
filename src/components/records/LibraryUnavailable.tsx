import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { commonStrings } from '@/core/i18n/common';
import { useTheme } from '@/core/theme/theme';

import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { useToast } from '../feedback/ToastProvider';

const SPANS = [
  { x: 80, width: 136 },
  { x: 142, width: 82 },
  { x: 24, width: 196 },
  { x: 112, width: 86 },
];

function SpansGraphic({ isFilled }: { isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={240} height={96}>
        {SPANS.map(({ x, width }, index) => (
          <G key={x} transform={`translate(0 ${12 + 24 * index})`}>
            <Line x1={0} x2={240} stroke={colors.divider} strokeWidth={2} />
            <Rect
              {...{ x, width }}
              y={-7}
              height={14}
              rx={5}
              fill={isFilled ? colors.chartSecondary : colors.surface}
              stroke={colors.chartSecondary}
              strokeWidth={1.5}
              strokeDasharray={isFilled ? [] : [4, 3]}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

type LibraryUnavailableProps = {
  isRefreshing: boolean;
  downloadedCount: number;
  /** Resolves to whether the refresh succeeded. */
  refreshLibrary: () => Promise<boolean>;
};

/** Stands in for a list of masters until the first download has finished. */
export function LibraryUnavailable({
  isRefreshing,
  downloadedCount,
  refreshLibrary,
}: LibraryUnavailableProps): ReactElement {
  const showToast = useToast();
  const strings = commonStrings.libraryState;

  async function downloadLibrary(): Promise<void> {
    if (!(await refreshLibrary())) showToast(strings.downloadFailed, 'error');
  }

  return (
    <EmptyState
      graphic={<SpansGraphic isFilled={isRefreshing} />}
      title={isRefreshing ? strings.downloading : strings.missing}
      message={isRefreshing ? strings.downloadedCount(downloadedCount) : strings.missingHint}
    >
      <Button
        label={strings.refresh}
        icon={RefreshCw}
        isPending={isRefreshing}
        onPress={downloadLibrary}
      />
    </EmptyState>
  );
}
