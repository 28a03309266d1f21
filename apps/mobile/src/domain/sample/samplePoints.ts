import { getTimestamp, type EditContext } from '../common/EditContext';
import type { IoKind, IoPoint, IoStatus } from '../io/types';

type Channel = [tag: string, description: string, status?: IoStatus, note?: string];

/** The simulator's wiring swaps channels 4 and 5. */
const DIGITAL_INPUTS: Channel[] = [
  ['PB_101', 'Start button', 'checked'],
  ['PB_102', 'Stop button', 'checked'],
  ['LS_202', 'Infeed gate closed', 'checked'],
  ['PE_203', 'Infeed bottle gap'],
  ['PE_204', 'Infeed bottle present'],
  ['PE_205', 'Infeed backed up'],
  ['PE_206', 'Fallen bottle'],
  ['PB_103', 'Reset button', 'checked'],
  ['SS_104', 'Manual mode selected'],
  ['PS_105', 'Main air pressure', 'checked'],
  ['GS_301', 'Filler front door closed', 'checked'],
  ['GS_302', 'Filler rear door closed', 'problem', 'Switch is misaligned. The bracket needs a spacer.'],
  ['PX_303', 'Star wheel home position'],
  ['PX_304', 'Filling heads raised'],
  ['PX_305', 'Filling heads lowered'],
  ['LS_306', 'Product tank low level', 'checked'],
  ['LS_307', 'Product tank high level', 'checked'],
  ['FS_308', 'Rinse water flow', 'checked'],
  ['PE_401', 'Cap in chute', 'checked'],
  ['PE_402', 'Cap hopper low', 'checked'],
  ['PX_403', 'Capper head raised'],
  ['GS_404', 'Capper door closed', 'checked'],
  ['PE_405', 'Missing cap', 'problem', 'No signal. Core 4 of the cable is open.'],
  ['PE_501', 'Label present'],
  ['PE_502', 'Outfeed bottle counter', 'checked'],
  ['PE_503', 'Outfeed backed up'],
  ['PE_504', 'Reject bin full', 'na', 'Option not fitted.'],
  ['PX_505', 'Date coder ready', 'na', 'Option not fitted.'],
];

const DIGITAL_OUTPUTS: Channel[] = [
  ['H_101', 'Beacon green', 'checked'],
  ['H_102', 'Beacon amber', 'checked'],
  ['H_103', 'Beacon red', 'checked'],
  ['H_104', 'Start warning horn', 'checked'],
  ['K_201', 'Infeed conveyor', 'checked'],
  ['YV_202', 'Infeed gate'],
  ['K_301', 'Filler drive', 'checked'],
  ['YV_304', 'Lower filling heads'],
  ['YV_305', 'Filling valves'],
  ['K_306', 'Product pump', 'checked'],
  ['YV_308', 'Rinse water valve'],
  ['K_401', 'Capper drive', 'checked'],
  ['K_402', 'Cap hopper vibrator', 'checked'],
  ['YV_403', 'Lower capper head'],
  ['K_501', 'Outfeed conveyor', 'checked'],
  ['YV_504', 'Reject pusher', 'na', 'Option not fitted.'],
];

const ANALOG_INPUTS: Channel[] = [
  ['LT_310', 'Product tank level', 'checked'],
  ['PT_111', 'Air supply pressure'],
  ['TT_311', 'Product temperature'],
  ['TT_112', 'Cabinet temperature'],
];

const ANALOG_OUTPUTS: Channel[] = [
  ['SC_312', 'Product pump speed'],
  ['YC_313', 'Tank inlet control valve'],
];

const MODULES: { kind: IoKind; channels: Channel[]; getAddress: (index: number) => string }[] = [
  { kind: 'DI', channels: DIGITAL_INPUTS, getAddress: (index) => `Local:1:I.Data.${index}` },
  { kind: 'DO', channels: DIGITAL_OUTPUTS, getAddress: (index) => `Local:2:O.Data.${index}` },
  { kind: 'AI', channels: ANALOG_INPUTS, getAddress: (index) => `Local:3:I.Ch${index}Data` },
  { kind: 'AO', channels: ANALOG_OUTPUTS, getAddress: (index) => `Local:4:O.Ch${index}Data` },
];

/** Indexed by the hundreds digit of a device number. */
const AREA_CODES = ['', 'CAB1', 'INFEED', 'FILLER', 'CAPPER', 'OUTFEED'];

export function createSamplePoints(context: EditContext): IoPoint[] {
  const timestamp = getTimestamp(context);
  return MODULES.flatMap(({ kind, channels, getAddress }, moduleIndex) =>
    channels.map(([tag, description, status = 'open', note = ''], index): IoPoint => ({
      id: context.generateId(),
      tag,
      address: getAddress(index),
      terminal: `X${moduleIndex + 2}:${index + 1}`,
      cable: `W${(moduleIndex + 2) * 100 + index}`,
      description,
      plantCode: `=BL+${AREA_CODES[Number(tag.at(-3))]}`,
      kind,
      status,
      note,
      ...((status === 'checked' || status === 'problem') && {
        check: { at: timestamp, checker: 'Sample', source: 'simulator', observedValues: '' },
      }),
      updatedAt: timestamp,
    })),
  );
}
