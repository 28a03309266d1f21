import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { listFields, previewFile } from '@ferrule/dev/testing/previewFile';
import fc from 'fast-check';
import { read } from 'xlsx';

import { ALARM_SEVERITIES } from '../../domain/alarms/types';
import { validateDefinition } from '../../domain/alarms/validateDefinition';
import { IO_KINDS, IO_STATUSES } from '../../domain/io/types';
import { BLOCK_TYPES, type NetworkSchema } from '../../domain/schema/types';
import { createListTables, createTemplateTables, type ExportList } from '../export/createListTables';
import { writeTables } from '../export/writeTables';
import { LIST_TYPES } from '../listTypes';
import { foldText } from '../table/vocabulary';

const HOSTILE_TEXTS = [
  ...[
    '007',
    '1-2',
    '1.10',
    '1,5',
    '1e3',
    'TRUE',
    '=A1+S2',
    '-X3:1',
    '+CAB1',
    '@home',
    "'quoted",
    "'=x",
    "''",
    '"',
    'a, "b";\tc',
    'a\nb',
  ],
  ...[
    '_x0041_',
    '<b>&amp;',
    'Ã¼',
    '温度 🔥',
    'Tag',
    'Name',
    'Text',
    'Total',
    'Links',
    '[Zones]',
    'n/a',
    '# 1',
    'sep=;',
  ],
];
const text = fc.oneof(
  fc.constantFrom(...HOSTILE_TEXTS),
  fc.string().map((value) => `${value}x`.trim()),
);
const optionalText = fc.oneof(fc.constant(''), text);
const number = fc.oneof(
  fc.integer({ min: -9999, max: 9999 }).map((value) => value / 1000),
  fc.integer().map((value) => value / 7),
);
const colour = fc.constantFrom('#3B8EEA', '#001122', '#1e5000');
const boolean = fc.boolean();

const check = fc.record({
  at: fc.constant('2027-01-05T10:00:00.123Z'),
  checker: optionalText,
  source: fc.constantFrom('live', 'simulator', 'manual'),
  controllerSerial: fc.constantFrom(undefined, '00123E45'),
  observedValues: optionalText,
  observedPath: fc.constantFrom(undefined, 'Local:1:I.Data.0'),
});
const point = fc
  .record({
    tag: text,
    address: optionalText,
    terminal: optionalText,
    cable: optionalText,
    description: optionalText,
    plantCode: optionalText,
    note: optionalText,
    kind: fc.constantFrom(...IO_KINDS),
    status: fc.constantFrom(...IO_STATUSES),
    check,
  })
  .map((fields) => ({ ...fields, check: fields.status === 'checked' ? fields.check : undefined }));

const limits = fc.uniqueArray(number, { minLength: 1, maxLength: 4 }).map((values) => {
  const [hh, h, l, ll] = values.sort((left, right) => right - left);
  return { kind: 'analog' as const, ll, l, h, hh };
});
const fault = fc
  .tuple(
    fc.record({
      tagPath: text,
      text,
      severity: fc.constantFrom(...ALARM_SEVERITIES),
      deadband: fc.constantFrom(0, 0.125, 1.125),
    }),
    fc.oneof(
      limits,
      number.map((trigger) => ({ kind: 'digital' as const, trigger })),
    ),
  )
  .map(([fields, condition]) => ({ ...fields, ...condition }))
  .filter((fields) => validateDefinition(fields).length === 0);

const block = fc.record({
  name: fc.oneof(text, fc.constantFrom('Switch', 'switch', 'B1')),
  type: fc.constantFrom(...BLOCK_TYPES),
  ports: fc.integer({ min: 2, max: 64 }),
  x: number,
  y: number,
  colour,
  groupId: fc.constantFrom(undefined, 'first', 'second'),
  hostname: optionalText,
  location: optionalText,
  ip: fc.ipV4(),
  subnet: fc.constantFrom('', '255.255.255.0'),
  gateway: fc.constantFrom('', '192.168.100.200'),
  mac: fc.constantFrom('', '00:1D:9C:C7:B0:70'),
  visible: fc.record({
    hostname: boolean,
    ip: boolean,
    subnet: boolean,
    mac: boolean,
    gateway: boolean,
    location: boolean,
  }),
});
const link = fc.record({
  from: fc.nat(),
  to: fc.nat(),
  colour,
  label: optionalText,
  medium: fc.constantFrom('copper', 'fibre'),
});
const length = number.map((value) => Math.abs(value) + 1);
const zone = fc.record({
  id: fc.uuid(),
  x: number,
  y: number,
  w: length,
  h: length,
  label: optionalText,
  colour,
});
const schema = fc
  .tuple(fc.array(block, { minLength: 1 }), fc.array(link), fc.array(zone))
  .map(([blocks, links, zones]): NetworkSchema => ({
    id: 'schema',
    name: 'Hall',
    blocks: blocks.map((fields, index) => ({ ...fields, id: `b${index}` })),
    links: links.map(({ from, to, ...fields }, index) => ({
      ...fields,
      id: `l${index}`,
      fromBlock: `b${from % blocks.length}`,
      fromPort: 1,
      toBlock: `b${to % blocks.length}`,
      toPort: blocks[to % blocks.length]?.ports ?? 0,
    })),
    zones,
    images: [],
  }));

/** Replaces IDs by indexes, since an import generates new ones. */
function normalizeIds({ blocks, links, zones }: Pick<NetworkSchema, 'blocks' | 'links' | 'zones'>) {
  const findBlockIndex = (blockId: string) => blocks.findIndex(({ id }) => id === blockId);
  return {
    blocks: blocks.map(({ id, groupId, ...fields }) => ({
      ...fields,
      group: groupId && blocks.findIndex((other) => other.groupId === groupId),
    })),
    links: links.map(({ id, ...fields }) => ({
      ...fields,
      fromBlock: findBlockIndex(fields.fromBlock),
      toBlock: findBlockIndex(fields.toBlock),
    })),
    zones: zones.map(({ id, ...fields }) => fields),
  };
}

function addIds<Fields>(records: Fields[]) {
  return records.map((fields, index) => ({ ...fields, id: String(index), updatedAt: '' }));
}

describe.each(['csv', 'xlsx'] as const)('%s', (format) => {
  const numRuns = format === 'csv' ? 100 : 30;
  const exportList = (list: ExportList) => writeTables(createListTables(list), format);

  it('restores I/O points', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(point, { selector: ({ tag, address }) => foldText(`${tag}|${address}`) }),
        async (points) => {
          const { plan, errors } = await previewFile(
            'io',
            await exportList({ type: 'io', points: addIds(points) }),
          );
          expect([errors, listFields(plan.rows)]).toEqual([[], points]);
        },
      ),
    ));

  it('restores faults', () =>
    fc.assert(
      fc.asyncProperty(fc.uniqueArray(fault, { selector: (fields) => fields.text }), async (faults) => {
        const { plan, errors } = await previewFile(
          'faults',
          await exportList({ type: 'faults', definitions: addIds(faults) }),
        );
        expect([errors, listFields(plan.rows)]).toEqual([[], faults]);
      }),
      { numRuns },
    ));

  it('restores schemas', () =>
    fc.assert(
      fc.asyncProperty(schema, async (original) => {
        const { plan, errors } = await previewFile(
          'schema',
          await exportList({ type: 'schema', schema: original }),
        );
        const restored = {
          blocks: listFields(plan.blocks),
          links: listFields(plan.links),
          zones: listFields(plan.zones),
        };
        expect([errors, normalizeIds(restored)]).toEqual([[], normalizeIds(original)]);
      }),
      { numRuns },
    ));

  it.each(LIST_TYPES)('accepts the empty %s template', async (type) => {
    expect(await previewFile(type, await writeTables(createTemplateTables(type), format))).toMatchObject({
      errors: [],
      skippedRows: [],
    });
  });
});

describe('exported cells', () => {
  const tables = createListTables({
    type: 'io',
    points: [createIoPoint(0, { tag: '=A1+S2', address: '007' })],
  });

  it('writes CSV with a BOM and guards formulas', async () => {
    expect(Buffer.from(await writeTables(tables, 'csv')).toString()).toMatch(
      /^\uFEFFTag,.*\r\n'=A1\+S2,007,/,
    );
  });

  it('writes XLSX with text cells', async () => {
    const [sheet] = Object.values(
      read(await writeTables(tables, 'xlsx'), { cellNF: true, type: 'array' }).Sheets,
    );
    expect(sheet).toMatchObject({ A2: { t: 's', v: '=A1+S2', z: '@' }, B2: { t: 's', v: '007', z: '@' } });
  });
});
