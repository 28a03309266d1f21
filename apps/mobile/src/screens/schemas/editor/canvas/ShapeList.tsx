import { Path, Text } from 'react-native-svg';

import type { Shape } from '../../../../domain/schema/drawing/shapes';
import { createTheme } from '../../../../theme';

/** Block sizes assume a monospaced font, so the drawing ignores the font setting. */
const { body, bodyStrong } = createTheme('dark', 'monospace').typography;

export function ShapeList({ shapes }: { shapes: readonly Shape[] }) {
  return shapes.map((shape, index) => {
    if (shape.kind === 'path') {
      const { kind, fill = 'none', ...props } = shape;
      return <Path key={index} fill={fill} strokeLinejoin="round" {...props} />;
    }
    const { kind, text, isBold, ...props } = shape;
    return (
      <Text key={index} fontFamily={(isBold ? bodyStrong : body).fontFamily} {...props}>
        {text}
      </Text>
    );
  });
}
