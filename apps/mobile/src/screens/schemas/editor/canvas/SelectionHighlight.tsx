import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { createRoutePath } from '../../../../domain/schema/drawing/drawLink';
import type { Scene } from '../../../../domain/schema/drawing/scene';
import { createRectanglePath } from '../../../../domain/schema/drawing/shapes';
import { expandToGroups } from '../../../../domain/schema/items';
import { inflateRectangle } from '../../../../domain/common/geometry';
import { useTheme } from '../../../../theme';
import type { EditorProps } from '../SchemaEditor';

interface SelectionHighlightProps extends EditorProps {
  scene: Scene;
  scale: number;
}

/** Outlines the selected items, and with dashes the blocks that are grouped with them. */
export function SelectionHighlight({ editor, scene, scale }: SelectionHighlightProps) {
  const { accent } = useTheme().colors;
  const schema = useStore(editor.state, (state) => state.schema);
  const selectedIds = useStore(editor.state, (state) => state.selectedIds);
  const selectedIdSet = new Set(selectedIds);
  const groupedIdSet = new Set(expandToGroups(schema, selectedIds).filter((id) => !selectedIdSet.has(id)));
  const margin = Math.max(6, 3 / scale);

  const createOutlines = (ids: ReadonlySet<string>) =>
    [
      ...scene.blocks.filter(({ block }) => ids.has(block.id)).map(({ bounds }) => bounds),
      ...[...scene.zones, ...scene.images].filter(({ id }) => ids.has(id)),
    ]
      .map((bounds) => createRectanglePath(inflateRectangle(bounds, margin), 8))
      .join('');
  const selectedOutlines = createOutlines(selectedIdSet);
  const groupedOutlines = createOutlines(groupedIdSet);
  const linkPaths = scene.links
    .filter(({ link }) => selectedIdSet.has(link.id))
    .map(({ route }) => createRoutePath(route.points))
    .join('');
  return (
    <>
      {selectedOutlines ? (
        <Path d={selectedOutlines} fill="none" stroke={accent} strokeWidth={2 / scale} />
      ) : null}
      {groupedOutlines ? (
        <Path
          d={groupedOutlines}
          fill="none"
          stroke={accent}
          strokeWidth={1.5 / scale}
          strokeDasharray={[4 / scale, 4 / scale]}
        />
      ) : null}
      {linkPaths ? (
        <Path
          d={linkPaths}
          fill="none"
          stroke={accent}
          strokeOpacity={0.45}
          strokeLinejoin="round"
          strokeWidth={Math.max(8, 5 / scale)}
        />
      ) : null}
    </>
  );
}
