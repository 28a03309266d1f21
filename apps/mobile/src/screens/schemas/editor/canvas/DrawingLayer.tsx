import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import type { Rectangle } from '../../../../domain/common/fields';
import { GRID_SIZE } from '../../../../domain/schema/blockGeometry';
import { drawBlock } from '../../../../domain/schema/drawing/drawBlock';
import { drawLink } from '../../../../domain/schema/drawing/drawLink';
import { drawZone } from '../../../../domain/schema/drawing/drawZone';
import { drawLinkLabel } from '../../../../domain/schema/drawing/linkLabels';
import { cullScene, drawOverview, type Scene } from '../../../../domain/schema/drawing/scene';
import type { DrawingPalette } from '../../../../domain/schema/drawing/shapes';
import type { Route } from '../../../../domain/schema/routing/RouteTable';
import type { Block, Link } from '../../../../domain/schema/types';
import { useTheme } from '../../../../theme';
import type { EditorProps } from '../SchemaEditor';
import { BlockBadges } from './BlockBadges';
import { CanvasImage } from './CanvasImage';
import { SelectionHighlight } from './SelectionHighlight';
import { ShapeList } from './ShapeList';
import { DETAIL_SCALE } from './viewport';

/** Below this scale, a scene with more blocks than this count is drawn as an overview without text. */
const OVERVIEW_SCALE = 0.4;
const OVERVIEW_BLOCK_COUNT = 40;
const DOT_PITCH = 2 * GRID_SIZE;

interface BlockShapesProps {
  block: Block;
  topPortMask: number;
  palette: DrawingPalette;
}

const BlockShapes = memo(function BlockShapes({ block, topPortMask, palette }: BlockShapesProps) {
  return (
    <G testID={`block ${block.name}`}>
      <ShapeList shapes={drawBlock(block, topPortMask, palette)} />
    </G>
  );
});

interface LinkShapeProps {
  link: Link;
  route: Route;
  region: Rectangle;
  palette: DrawingPalette;
}

const LinkShape = memo(function LinkShape({ link, route, region, palette }: LinkShapeProps) {
  return <ShapeList shapes={[drawLink(link, route, region, palette)]} />;
});

/** Each row of dots is one dashed line. */
function GridDots({ region: { x, y, w, h } }: { region: Rectangle }) {
  const { border } = useTheme().colors;
  const [left, top] = [Math.floor(x / DOT_PITCH) * DOT_PITCH, Math.floor(y / DOT_PITCH) * DOT_PITCH];
  const rows = Array.from(
    { length: Math.ceil(h / DOT_PITCH) + 1 },
    (_, index) => `M${left - 1} ${top + index * DOT_PITCH}H${x + w}`,
  );
  return (
    <Path
      d={rows.join('')}
      fill="none"
      stroke={border}
      strokeWidth={2}
      strokeDasharray={[2, DOT_PITCH - 2]}
    />
  );
}

interface SceneShapesProps {
  scene: Scene;
  region: Rectangle;
  scale: number;
  palette: DrawingPalette;
}

function SceneShapes({ scene, region, scale, palette }: SceneShapesProps) {
  if (scale < OVERVIEW_SCALE && scene.blocks.length > OVERVIEW_BLOCK_COUNT)
    return <ShapeList shapes={drawOverview(scene, palette, 0.6 / scale)} />;
  return (
    <>
      <ShapeList shapes={scene.zones.flatMap((zone) => drawZone(zone, palette))} />
      <G testID="links">
        {scene.links.map(({ link, route }) => (
          <LinkShape key={link.id} link={link} route={route} region={region} palette={palette} />
        ))}
      </G>
      {scene.blocks.map(({ block, topPortMask }) => (
        <BlockShapes key={block.id} block={block} topPortMask={topPortMask} palette={palette} />
      ))}
      <ShapeList shapes={scene.labels.flatMap((label) => drawLinkLabel(label, palette))} />
    </>
  );
}

interface DrawingLayerProps extends EditorProps {
  region: Rectangle;
  scale: number;
}

/**
 * Renders `region` at `scale`, for a parent whose coordinates are drawing units. Android rasterises an Svg at
 * its layout size, so the layer is laid out in screen points and scaled back by the inverse of `scale`.
 */
export function DrawingLayer({ editor, region, scale }: DrawingLayerProps) {
  const { screen, card, text, secondaryText } = useTheme().colors;
  const palette: DrawingPalette = { background: screen, surface: card, text, secondaryText };
  const schema = useStore(editor.state, (state) => state.previewSchema ?? state.schema);
  const routes = useStore(editor.routing.state, (state) => state.routes);
  const scene = cullScene(schema, routes, region);
  const [width, height] = [Math.ceil(region.w * scale), Math.ceil(region.h * scale)];
  const transform = [{ translateX: region.x }, { translateY: region.y }, { scale: 1 / scale }];
  return (
    <View style={[styles.layer, { width, height, transform }]}>
      {scene.images.map((image) => (
        <CanvasImage key={image.id} image={image} region={region} scale={scale} />
      ))}
      <Svg
        width={width}
        height={height}
        viewBox={`${region.x} ${region.y} ${width / scale} ${height / scale}`}
        style={styles.layer}
      >
        {scale >= DETAIL_SCALE && <GridDots region={region} />}
        <SelectionHighlight editor={editor} scene={scene} scale={scale} />
        <SceneShapes scene={scene} region={region} scale={scale} palette={palette} />
        <BlockBadges editor={editor} blocks={scene.blocks} scale={scale} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
