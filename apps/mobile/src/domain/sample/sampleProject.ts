import type { AlarmDefinition } from '../alarms/types';
import { createChangeEntry } from '../changes/types';
import type { EditContext } from '../common/EditContext';
import { DATASHEET_SECTION_IDS, type DatasheetSectionId } from '../documents/types';
import { appendElements, createPointTemplate, type ElementTemplate } from '../hmi/elements';
import type { Collections } from '../project/collections';
import { createSamplePoints } from './samplePoints';
import { createSampleSchema } from './sampleSchema';

export const SAMPLE_MEDIA_FILES = { logic: 'sample-logic.png', plan: 'sample-plan.png' };

const DIGITAL_ALARM = { kind: 'digital', trigger: 1, deadband: 0 } as const;
const ALARMS: Omit<AlarmDefinition, 'id'>[] = [
  {
    kind: 'analog',
    tagPath: 'Tank_Level',
    ll: 10,
    l: 20,
    h: 80,
    hh: 95,
    deadband: 2,
    text: 'Product tank level',
    severity: 'warning',
  },
  { ...DIGITAL_ALARM, tagPath: 'Filler_Motor.Tripped', text: 'Filler motor tripped', severity: 'fault' },
  { ...DIGITAL_ALARM, tagPath: 'Air_Pressure_OK', trigger: 0, text: 'Air pressure lost', severity: 'fault' },
  { ...DIGITAL_ALARM, tagPath: 'Guard_Door_Open', text: 'Guard door open', severity: 'warning' },
  { ...DIGITAL_ALARM, tagPath: 'Label_Roll_Low', text: 'Label roll low', severity: 'info' },
];

const HMI_ELEMENTS: ElementTemplate[] = [
  { kind: 'lamp', tagPath: 'Line_Running', label: 'Line', onText: 'Running', offText: 'Stopped' },
  {
    kind: 'lamp',
    tagPath: 'Filler_Motor.Tripped',
    label: 'Filler motor',
    colour: 'red',
    onText: 'Tripped',
    offText: 'OK',
  },
  {
    kind: 'value',
    tagPath: 'Local:3:I.Ch0Data',
    label: 'Tank level',
    unit: '%',
    decimalCount: 1,
    barMin: 0,
    barMax: 100,
  },
  {
    kind: 'value',
    tagPath: 'Filler_Motor.Speed',
    label: 'Filler speed',
    unit: 'Hz',
    decimalCount: 1,
    barMin: 0,
    barMax: 60,
  },
  { kind: 'value', tagPath: 'Bottle_Count', label: 'Good bottles' },
  { kind: 'lamp', tagPath: 'Bottle_Present', label: 'Filling', colour: 'blue' },
  { kind: 'button', tagPath: 'Line_Running', label: 'Start or stop' },
  { kind: 'button', tagPath: 'Filler_Motor.Tripped', label: 'Trip or reset' },
];

const DATASHEET: Record<DatasheetSectionId, Record<string, string>> = {
  customer: { Company: 'Sample customer', 'Order number': '4711' },
  plant: { Plant: 'Bottling line', 'Plant code': '=BL', Output: '1,800 bottles per hour' },
  cabinet: { Cabinet: '+CAB1', 'Protection rating': 'IP54' },
  supply: { 'Rated voltage': '3 × 400 V, 50 Hz', 'Upstream fuse': '32 A gG', 'Control voltage': '24 V DC' },
  controller: { Controller: 'Ferrule Simulator', 'IP address': '192.0.2.10' },
};

const TAG_DESCRIPTIONS = {
  Air_Pressure_OK: 'Drops out for 300 ms every 20 s',
  Batch_Target: 'Bottles to fill',
  Bottle_Count: 'Good bottles',
  Fill_Volume: 'Millilitres',
  Tank_Level: 'Product tank, %',
};

/** The documentation of the simulator's bottling line. */
export function createSampleCollections(context: EditContext): Partial<Collections> {
  const addId = <Fields>(fields: Fields) => ({ id: context.generateId(), ...fields });
  const ioPoints = createSamplePoints(context);
  const schema = createSampleSchema(context);
  const infeedLamps = ioPoints
    .filter(({ tag }) => tag === 'PE_204' || tag === 'PE_205')
    .map(createPointTemplate);
  const logicPage = addId({
    name: 'Infeed logic',
    imageFile: SAMPLE_MEDIA_FILES.logic,
    notes: 'The infeed conveyor stops while PE_205 sees bottles backing up.',
  });
  const planPage = addId({
    name: 'Motor feeders',
    imageFile: SAMPLE_MEDIA_FILES.plan,
    notes: '-Q2 is set to 8.2 A.',
  });
  return {
    ioPoints,
    schemas: [schema],
    logicPages: [logicPage],
    planPages: [planPage],
    alarmDefinitions: ALARMS.map(addId),
    hmiScreens: [
      addId({ name: 'Overview', elements: appendElements(context, [], [...HMI_ELEMENTS, ...infeedLamps]) }),
    ],
    trendSetups: [
      addId({ tagPaths: ['Tank_Level', 'Filler_Motor.Speed', 'Air_Pressure_OK'], intervalMs: 100 }),
    ],
    datasheetSections: DATASHEET_SECTION_IDS.map((id) => ({
      id,
      rows: Object.entries(DATASHEET[id]).map(([label, value]) => addId({ label, value })),
      imageFiles: [],
    })),
    tagDescriptions: Object.entries(TAG_DESCRIPTIONS).map(([path, description]) => ({
      id: path.toLowerCase(),
      path,
      description,
    })),
    quickLinks: [
      addId({ targetType: 'schema', targetId: schema.id, label: schema.name } as const),
      addId({ targetType: 'logic', targetId: logicPage.id, label: logicPage.name } as const),
    ],
    changeEntries: [
      createChangeEntry(context, { targetType: 'io', text: `Added ${ioPoints.length} sample points` }),
      createChangeEntry(context, {
        targetType: 'plan',
        targetId: planPage.id,
        text: `${planPage.name}: added`,
      }),
      createChangeEntry(context, {
        targetType: 'schema',
        targetId: schema.id,
        text: `${schema.name}: added`,
      }),
    ],
  };
}
