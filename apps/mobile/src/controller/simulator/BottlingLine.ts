import type { ControllerIdentity, NetworkStatus } from '../../domain/diagnostics/types';
import type { ScalarValue } from '../../domain/tags/types';
import { createBottlingLineMemory, MOTOR_PATHS } from './bottlingLineTags';

const BOTTLE_CYCLE_MS = 2000;
const FIELD_OPERATION_MS = 1200;
const UPTIME_AT_START_SECONDS = 273_600;
const CLOCK_DRIFT_MS = 2400;

/** The line's deliberate wiring fault, for a loop check to find. Keys are lower case. */
const SWAPPED_INPUTS = new Map([
  ['local:1:i.data.4', 'local:1:i.data.5'],
  ['local:1:i.data.5', 'local:1:i.data.4'],
]);

export const SIMULATOR_IDENTITY: ControllerIdentity = {
  vendorId: 1,
  deviceType: 0x0e,
  productCode: 1,
  productName: 'Ferrule Simulator',
  revision: '33.011',
  serial: '00C0FFEE',
  family: 'logix',
  mode: 'run',
  keySwitch: 'remote',
  faultBits: [],
  programName: 'Bottling_Line',
};

export const SIMULATOR_NETWORK_STATUS: NetworkStatus = {
  addressMode: 'static',
  // RFC 5737 reserves 192.0.2.0/24 for documentation, so no real device has this address.
  ip: '192.0.2.10',
  subnet: '255.255.255.0',
  gateway: '192.0.2.1',
  hostname: 'bottling-plc',
  ports: [
    {
      portNumber: 1,
      mac: '02:00:00:C0:FF:EE',
      speedMbps: 100,
      isLinkUp: true,
      isFullDuplex: true,
      errorCounters: {
        inDiscards: 0,
        inErrors: 2,
        outDiscards: 0,
        outErrors: 0,
        fcsErrors: 2,
        lateCollisions: 0,
      },
    },
  ],
};

/** Starts at 75 and moves by 1 per second between 70 and 90: at or above 80 from 5 s to 25 s of every 40 s. */
function computeTankLevel(elapsedMs: number): number {
  return 90 - Math.round(Math.abs(((elapsedMs + 5000) % 40_000) - 20_000) / 10) / 100;
}

/** The simulated plant and its controller program. It has no timer: `runScan` advances it to the injected clock. */
export class BottlingLine {
  readonly memory = createBottlingLineMemory();
  private readonly startTimeMs: number;
  private lastScanTimeMs: number;
  private runningTimeMs = 0;
  private readonly operatedInputs = new Map<
    string,
    { restValue: ScalarValue; operatedValue: ScalarValue; endTimeMs: number }
  >();

  constructor(private readonly getTimeMs: () => number) {
    this.startTimeMs = this.lastScanTimeMs = getTimeMs();
    this.runScan();
  }

  getUptimeSeconds(): number {
    return UPTIME_AT_START_SECONDS + Math.floor((this.getTimeMs() - this.startTimeMs) / 1000);
  }

  getClockMs(): number {
    return this.getTimeMs() + CLOCK_DRIFT_MS;
  }

  /** Briefly operates the sensor that the documentation assigns to `path`. Throws if the path does not exist. */
  operateFieldDevice(path: string): void {
    this.runScan();
    const wiredPath = SWAPPED_INPUTS.get(path.toLowerCase()) ?? path.toLowerCase();
    const restValue = this.operatedInputs.get(wiredPath)?.restValue ?? this.memory.readValue(wiredPath).value;
    if (typeof restValue !== 'boolean' && typeof restValue !== 'number') return;
    const operatedValue = typeof restValue === 'boolean' ? !restValue : restValue + 10;
    this.operatedInputs.set(wiredPath, {
      restValue,
      operatedValue,
      endTimeMs: this.getTimeMs() + FIELD_OPERATION_MS,
    });
  }

  runScan(): void {
    const timeMs = this.getTimeMs();
    const isRunning = this.memory.readValue('Line_Running').value === true;
    if (isRunning) this.runningTimeMs += Math.max(0, timeMs - this.lastScanTimeMs);
    this.lastScanTimeMs = timeMs;
    this.scanSensors(Math.max(0, timeMs - this.startTimeMs));
    this.scanFiller(isRunning);
    this.scanMotors(isRunning);
    for (const [path, { restValue, operatedValue, endTimeMs }] of this.operatedInputs) {
      this.memory.setValue(path, timeMs < endTimeMs ? operatedValue : restValue);
      if (timeMs >= endTimeMs) this.operatedInputs.delete(path);
    }
  }

  private scanSensors(elapsedMs: number): void {
    const { memory } = this;
    memory.setValue('Tank_Level', computeTankLevel(elapsedMs));
    memory.setValue('Local:3:I.Ch0Data', computeTankLevel(elapsedMs));
    [6.2, 8.5, 31].forEach((mean, index) => {
      memory.setValue(
        `Local:3:I.Ch${index + 1}Data`,
        Math.round(mean * 100 + 8 * Math.sin(elapsedMs / 3000 + index)) / 100,
      );
    });
    memory.setValue('Uptime_Seconds', this.getUptimeSeconds());
    // An intermittent fault: the pressure switch drops out for 300 ms every 20 s.
    memory.setValue('Air_Pressure_OK', elapsedMs % 20_000 < 19_700);
    memory.setValue('Guard_Door_Open', elapsedMs % 90_000 >= 78_000);
    memory.setValue('Label_Roll_Low', elapsedMs % 120_000 >= 45_000);
  }

  private scanFiller(isRunning: boolean): void {
    const { memory } = this;
    const cycleCount = Math.floor(this.runningTimeMs / BOTTLE_CYCLE_MS);
    const cycleTimeMs = Math.floor(this.runningTimeMs % BOTTLE_CYCLE_MS);
    const presetMs = Number(memory.readValue('Fill_Timer.PRE').value);
    memory.setValue('Bottle_Count', 18_204 + cycleCount);
    memory.setValue('Lifetime_Count', 9_007_199_254_740_993n + BigInt(cycleCount));
    memory.setValue('Bottle_Present', cycleTimeMs < BOTTLE_CYCLE_MS / 2);
    memory.setValue('Program:Filler.Step', 10 * (1 + Math.floor((cycleTimeMs * 4) / BOTTLE_CYCLE_MS)));
    memory.setValue('Fill_Timer.ACC', isRunning ? Math.min(cycleTimeMs, presetMs) : 0);
    memory.setValue('Fill_Timer.EN', isRunning);
    memory.setValue('Fill_Timer.TT', isRunning && cycleTimeMs < presetMs);
    memory.setValue('Fill_Timer.DN', isRunning && cycleTimeMs >= presetMs);
  }

  private scanMotors(isLineRunning: boolean): void {
    const { memory } = this;
    MOTOR_PATHS.forEach((path, index) => {
      const motor = memory.readValue(path).value as Record<string, ScalarValue>;
      const isRunning = isLineRunning && !motor.Tripped;
      const ripple = Math.round(15 * Math.sin(this.runningTimeMs / 1300 + index)) / 10;
      if (isRunning && !motor.Running)
        memory.setValue(`${path}.StartCount`, (Number(motor.StartCount) + 1) | 0);
      memory.setValue(`${path}.Running`, isRunning);
      memory.setValue(`${path}.Speed`, isRunning ? Number(motor.SpeedSetpoint) + ripple : 0);
    });
  }
}
