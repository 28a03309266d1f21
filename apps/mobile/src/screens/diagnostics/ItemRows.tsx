import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import type { TextColor } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import type { DiagnosticItem } from '../../domain/diagnostics/items';

export function getItemColor({ tone }: DiagnosticItem, isStale: boolean): TextColor {
  return isStale ? 'stale' : (tone ?? 'main');
}

interface ItemRowsProps {
  items: readonly DiagnosticItem[];
  isStale?: boolean;
  /** Further rows. */
  children?: ReactNode;
}

export function ItemRows({ items, isStale = false, children }: ItemRowsProps) {
  return (
    <RowGroup>
      {items.map((item) => (
        <ValueRow
          key={item.label}
          isSelectable
          label={item.label}
          value={item.value}
          detail={item.detail}
          color={getItemColor(item, isStale)}
        />
      ))}
      {children}
    </RowGroup>
  );
}
