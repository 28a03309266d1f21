import { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { clampNumber } from '../../../../domain/common/clampNumber';
import type { BlockLayout } from '../../../../domain/schema/blockGeometry';
import { useTheme } from '../../../../theme';
import type { EditorProps } from '../SchemaEditor';
import { useWarnings } from '../useWarnings';

const BADGES = {
  warning: { tone: 'warning', symbol: 'M0 -5v5.5M0 4.5v.1' },
  answered: { tone: 'success', symbol: 'M-4 0l3 3l5 -6' },
  unanswered: { tone: 'error', symbol: 'M-3.5 -3.5l7 7m0 -7l-7 7' },
} as const;

interface BadgeProps {
  kind: keyof typeof BADGES;
  x: number;
  y: number;
  magnification: number;
}

function Badge({ kind, x, y, magnification }: BadgeProps) {
  const { colors, tones } = useTheme();
  const { tone, symbol } = BADGES[kind];
  return (
    <G testID={`badge-${kind}`} transform={`translate(${x} ${y}) scale(${magnification})`}>
      <Circle r={10} fill={tones[tone].text} stroke={colors.screen} strokeWidth={2} />
      <Path d={symbol} fill="none" stroke={colors.screen} strokeWidth={2.2} strokeLinecap="round" />
    </G>
  );
}

interface BlockBadgesProps extends EditorProps {
  blocks: readonly BlockLayout[];
  scale: number;
}

/** Marks warnings at the top left corner of a block, and the result of "Check devices" at the top right. */
export function BlockBadges({ editor, blocks, scale }: BlockBadgesProps) {
  const checkResults = useStore(editor.state, (state) => state.checkResults);
  const warnedIds = new Set(useWarnings(editor).flatMap(({ itemIds }) => itemIds));
  const magnification = clampNumber(0.8 / scale, 1, 4);
  return blocks.flatMap(({ block, bounds: { x, y, w } }) => {
    const result = checkResults.get(block.ip);
    const resultKind = result?.hasAnswered ? 'answered' : 'unanswered';
    return [
      warnedIds.has(block.id) && (
        <Badge key={`warning ${block.id}`} kind="warning" x={x} y={y} magnification={magnification} />
      ),
      result && (
        <Badge key={`result ${block.id}`} kind={resultKind} x={x + w} y={y} magnification={magnification} />
      ),
    ];
  });
}
