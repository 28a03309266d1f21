import { LIMIT_LEVELS } from '../../domain/alarms/types';
import type { TaskMonitor } from '../../domain/common/task';
import { FAULT_TABLE } from '../faults/faultTable';
import { collapseWhitespace } from '../read/cleanCellText';
import { parseXml, selectElements, type SkippedElements, type XmlElement } from '../read/parseXml';
import type { ToolExport } from '../read/types';
import { createFixedLayout } from '../table/createFixedLayout';
import { derivePoints, qualifyPath, type LogixSymbol } from './derivePoints';
import { convertAlarmCondition, readNumberAttribute, readSeverity, type AlarmRow } from './readAlarmXml';

/** Tag values, logic and type definitions make up most of a project. */
const SKIPPED_ELEMENTS: SkippedElements = {
  names: [
    'Data',
    'ForceData',
    'DataTypes',
    'Routines',
    'AddOnInstructionDefinitions',
    'EncodedData',
    'Trends',
  ],
  exceptionPattern: /Format\s*=\s*["']Alarm/,
};
const TAGS_PER_PROGRESS_REPORT = 100;
const OUTPUT_CATALOG_NUMBER_PATTERN = /^\w+-O[A-Z](?!.*XI)/i;
const MODULE_TAG_DIRECTIONS = new Map([
  ['InputTag', 'I'],
  ['InAliasTag', 'I'],
  ['OutputTag', 'O'],
  ['OutAliasTag', 'O'],
]);

/** A multilingual project nests one child per language; the first that has text is used. */
function readLocalizedText(elements: readonly XmlElement[]): string {
  for (const element of elements) {
    const text = collapseWhitespace(element.text) || readLocalizedText(element.children);
    if (text) return text;
  }
  return '';
}

/** Returns the symbol of a tag, followed by those of its commented operands. */
function listTagSymbols(tag: XmlElement, programName: string, path: string): LogixSymbol[] {
  const description = readLocalizedText(selectElements(tag, 'Description'));
  return [
    { rowNumber: tag.lineNumber, programName, path, description, aliasTarget: tag.attributes.AliasFor },
    ...selectElements(tag, 'Comments/Comment').map((comment) => ({
      rowNumber: comment.lineNumber,
      programName,
      path: path + (comment.attributes.Operand ?? ''),
      description: readLocalizedText([comment]),
    })),
  ];
}

/** A card in a rack is addressed as `Parent:slot`, and a device on the network by its own name. */
function getModuleTagPrefix(module: XmlElement): string {
  const ports = selectElements(module, 'Ports/Port');
  const port = ports.find(({ attributes }) => attributes.Upstream === 'true') ?? ports[0];
  const { Address: address = '', Type: portType = '' } = port?.attributes ?? {};
  const isInRack = /^\d+$/.test(address) && !/net$/i.test(portType);
  return isInRack ? `${module.attributes.ParentModule}:${address}` : (module.attributes.Name ?? '');
}

function listModuleSymbols(module: XmlElement): LogixSymbol[] {
  const connections = selectElements(module, 'Communications/Connections').flatMap(
    ({ children }) => children,
  );
  return connections.flatMap(({ attributes, children }) =>
    children.flatMap((tag) => {
      const direction = MODULE_TAG_DIRECTIONS.get(tag.name);
      if (!direction) return [];
      return listTagSymbols(
        tag,
        '',
        `${getModuleTagPrefix(module)}:${attributes[`${tag.name}Suffix`] ?? direction}`,
      );
    }),
  );
}

function readAlarmMessage(parent: XmlElement): string {
  return readLocalizedText(selectElements(parent, 'AlarmConfig/Messages/Message/Text'));
}

/** Converts an ALARM_DIGITAL or ALARM_ANALOG tag. */
function convertAlarmTag(tag: XmlElement, data: XmlElement, path: string): AlarmRow[] {
  const rowNumber = tag.lineNumber;
  const text =
    readAlarmMessage(data) || readLocalizedText(selectElements(tag, 'Description')) || tag.attributes.Name;
  const [digital] = selectElements(data, 'AlarmDigitalParameters');
  if (digital) {
    const severity = readSeverity([readNumberAttribute(digital, 'Severity')]);
    return [
      { rowNumber, values: { tagPath: `${path}.InAlarm`, kind: 'digital', trigger: 1, text, severity } },
    ];
  }
  const [analog] = selectElements(data, 'AlarmAnalogParameters');
  if (!analog) return [];
  const levels = LIMIT_LEVELS.filter((level) =>
    /^(true|1)$/i.test(analog.attributes[`${level.toUpperCase()}Enabled`] ?? ''),
  );
  const values = {
    tagPath: `${path}.In`,
    kind: 'analog',
    text,
    severity: readSeverity(
      levels.map((level) => readNumberAttribute(analog, `${level.toUpperCase()}Severity`)),
    ),
    deadband: readNumberAttribute(analog, 'Deadband'),
    ...Object.fromEntries(
      levels.map((level) => [level, readNumberAttribute(analog, `${level.toUpperCase()}Limit`)]),
    ),
  };
  return [
    {
      rowNumber,
      values,
      error: levels.length === 0 ? 'None of the limits of this alarm is enabled.' : undefined,
    },
  ];
}

function listTagAlarms(tag: XmlElement, path: string): AlarmRow[] {
  return [
    ...selectElements(tag, 'Data').flatMap((data) => convertAlarmTag(tag, data, path)),
    ...selectElements(tag, 'AlarmConditions/AlarmCondition').map((condition) => {
      // `Input` is relative to the tag; a single point is the tag itself.
      const input = (condition.attributes.Input ?? '').replace(/^\.$/, '');
      return convertAlarmCondition(
        condition,
        /^\w/.test(input) ? input : path + input,
        readAlarmMessage(condition),
      );
    }),
  ];
}

export async function readL5x(text: string, monitor: TaskMonitor): Promise<ToolExport> {
  const [controller] = selectElements(await parseXml(text, monitor, SKIPPED_ELEMENTS), 'Controller');
  const modules = selectElements(controller, 'Modules/Module');
  const symbolGroups = modules.map(listModuleSymbols);
  const alarmGroups: AlarmRow[][] = [];
  for (const scope of [controller, ...selectElements(controller, 'Programs/Program')]) {
    const programName = scope === controller ? '' : (scope?.attributes.Name ?? '');
    for (const tag of selectElements(scope, 'Tags/Tag')) {
      if (alarmGroups.length % TAGS_PER_PROGRESS_REPORT === 0) await monitor.reportProgress(1);
      const path = tag.attributes.Name ?? '';
      symbolGroups.push(listTagSymbols(tag, programName, path));
      alarmGroups.push(listTagAlarms(tag, qualifyPath({ programName, path })));
    }
  }
  const outputCards = modules.filter(({ attributes }) =>
    OUTPUT_CATALOG_NUMBER_PATTERN.test(attributes.CatalogNumber ?? ''),
  );
  const outputEchoTags = new Set(outputCards.map((card) => `${getModuleTagPrefix(card)}:I`.toLowerCase()));
  const { layout, tagDescriptions } = derivePoints(symbolGroups.flat(), outputEchoTags);
  return {
    formatName: 'Studio 5000 L5X export',
    layouts: { io: layout, faults: createFixedLayout(FAULT_TABLE, alarmGroups.flat()) },
    tagDescriptions,
  };
}
