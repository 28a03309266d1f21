import type { ScalarValue } from '../../domain/tags/types';
import {
  BOOL,
  createTagDefinition,
  defineStructure,
  DINT,
  INT,
  LINT,
  REAL,
  STRING,
  TIMER,
} from './dataTypes';
import { TagMemory } from './TagMemory';

const MOTOR_DATA = defineStructure('MotorData', {
  Running: BOOL,
  Tripped: BOOL,
  SpeedSetpoint: REAL,
  Speed: REAL,
  StartCount: DINT,
});
const DIGITAL_INPUT_MODULE = defineStructure('AB:1756_DI:I:0', { Fault: DINT, Data: DINT });
const DIGITAL_OUTPUT_MODULE = defineStructure('AB:1756_DO:O:0', { Data: DINT });
const ANALOG_INPUT_MODULE = defineStructure('AB:1756_AI4_Float:I:0', {
  ChannelFaults: INT,
  Ch0Data: REAL,
  Ch1Data: REAL,
  Ch2Data: REAL,
  Ch3Data: REAL,
});
const ANALOG_OUTPUT_MODULE = defineStructure('AB:1756_AO2_Float:O:0', { Ch0Data: REAL, Ch1Data: REAL });

export const MOTOR_PATHS = ['Filler_Motor', ...[0, 1, 2, 3].map((index) => `Motor[${index}]`)];

const TAG_DEFINITIONS = [
  createTagDefinition('Air_Pressure_OK', BOOL),
  createTagDefinition('Batch_Name', STRING),
  createTagDefinition('Batch_Target', DINT),
  createTagDefinition('Bottle_Count', DINT),
  createTagDefinition('Bottle_Present', BOOL),
  createTagDefinition('Fault_Bits', BOOL, { dimensions: [64] }),
  createTagDefinition('Fill_Timer', TIMER),
  createTagDefinition('Fill_Volume', INT),
  createTagDefinition('Filler_Motor', MOTOR_DATA),
  createTagDefinition('Guard_Door_Open', BOOL),
  createTagDefinition('Label_Roll_Low', BOOL),
  createTagDefinition('Lifetime_Count', LINT),
  createTagDefinition('Line_Running', BOOL),
  createTagDefinition('Local:1:I', DIGITAL_INPUT_MODULE),
  createTagDefinition('Local:2:O', DIGITAL_OUTPUT_MODULE),
  createTagDefinition('Local:3:I', ANALOG_INPUT_MODULE),
  createTagDefinition('Local:4:O', ANALOG_OUTPUT_MODULE),
  createTagDefinition('Motor', MOTOR_DATA, { dimensions: [4] }),
  createTagDefinition('Recipe', DINT, { dimensions: [10] }),
  createTagDefinition('Tank_Level', REAL, { isReadOnly: true }),
  createTagDefinition('Uptime_Seconds', DINT, { isReadOnly: true }),
  createTagDefinition('Work_Light', BOOL),
  createTagDefinition('Program:Filler.Step', DINT),
];

const INITIAL_VALUES: [path: string, value: ScalarValue][] = [
  ['Batch_Name', 'Lot 7/B'],
  ['Batch_Target', 24000],
  ['Fill_Timer.PRE', 1500],
  ['Fill_Volume', 500],
  ['Line_Running', true],
  ...MOTOR_PATHS.map((path, index): [string, number] => [`${path}.SpeedSetpoint`, 42.5 - index * 5]),
  ...[500, 12, 85, 40, 3, 220, 18, 1, 0, 0].map((value, index): [string, number] => [
    `Recipe[${index}]`,
    value,
  ]),
];

export function createBottlingLineMemory(): TagMemory {
  const memory = new TagMemory();
  for (const definition of TAG_DEFINITIONS) memory.defineTag(definition);
  for (const [path, value] of INITIAL_VALUES) memory.setValue(path, value);
  return memory;
}
