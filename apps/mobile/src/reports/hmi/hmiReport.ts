import { joinDetails } from '../../domain/common/format';
import { describeButtonAction } from '../../domain/hmi/buttonAction';
import {
  createDesignDisplay,
  createReadingDisplay,
  createSimulatedDisplay,
} from '../../domain/hmi/elementDisplay';
import { findBoundPoint, getElementTitle } from '../../domain/hmi/elements';
import { sortInReadingOrder } from '../../domain/hmi/layout';
import { HMI_KIND_LABELS, type HmiElement, type HmiScreen } from '../../domain/hmi/types';
import type { IoPoint } from '../../domain/io/types';
import { describeDataSource } from '../../domain/project/describeDataSource';
import type { Project } from '../../domain/project/types';
import { PENDING_READING } from '../../domain/tags/readings';
import type { TagReading } from '../../domain/tags/types';
import { createHmiDrawings } from './hmiDrawing';
import { createReadingCell } from '../tagValuesReport';
import type { ReportBlock, ReportContent } from '../types';

/** `readings` is keyed by tag path. */
type ValueSource =
  | { mode: 'design' | 'simulation' }
  | { mode: 'live'; project: Project; readings: ReadonlyMap<string, TagReading> };

const MODE_DESCRIPTIONS = {
  design: 'Layout without values',
  simulation: 'Simulation: every element is lit, and no value is real',
};

const COLUMNS = [
  { header: 'Label', weight: 9 },
  { header: 'Element', weight: 6 },
  { header: 'Tag', weight: 8 },
  { header: 'I/O point', weight: 5 },
  { header: 'Terminal', weight: 3 },
  { header: 'Cable', weight: 3 },
];

function createDisplay(element: HmiElement, source: ValueSource) {
  if (source.mode === 'live')
    return createReadingDisplay(element, source.readings.get(element.tagPath) ?? PENDING_READING);
  return source.mode === 'simulation' ? createSimulatedDisplay(element) : createDesignDisplay(element);
}

function createElementTable(
  elements: readonly HmiElement[],
  points: readonly IoPoint[],
  source: ValueSource,
): ReportBlock {
  const rows = sortInReadingOrder(elements).map((element) => {
    const point = findBoundPoint(element, points);
    return [
      getElementTitle(element),
      joinDetails(
        HMI_KIND_LABELS[element.kind],
        element.unit,
        element.kind === 'button' && describeButtonAction(element),
      ),
      element.tagPath,
      point?.tag ?? '',
      point?.terminal ?? '',
      point?.cable ?? '',
      ...(source.mode === 'live' ? [createReadingCell(source.readings.get(element.tagPath))] : []),
    ];
  });
  const columns = source.mode === 'live' ? [...COLUMNS, { header: 'Value', weight: 6 }] : COLUMNS;
  return { type: 'table', columns, rows, emptyText: 'This screen has no elements.' };
}

/** The elements of `screens` must have passed `resolveTagPaths`. */
export function buildHmiReport(
  screens: readonly HmiScreen[],
  points: readonly IoPoint[],
  source: ValueSource,
): ReportContent {
  const isFromSimulator = source.mode === 'live' && source.project.useSimulator;
  const description =
    source.mode === 'live' ? describeDataSource(source.project) : MODE_DESCRIPTIONS[source.mode];
  return {
    title: `${screens.length === 1 ? 'HMI screen' : 'HMI screens'}${isFromSimulator ? ' (simulator)' : ''}`,
    sections: screens.map(({ name, elements }) => ({
      title: name,
      startsNewPage: true,
      blocks: [
        ...createHmiDrawings(
          elements.map((element) => ({ ...element, display: createDisplay(element, source) })),
          source.mode === 'simulation',
        ),
        { type: 'paragraph', text: description },
        createElementTable(elements, points, source),
      ],
    })),
  };
}
