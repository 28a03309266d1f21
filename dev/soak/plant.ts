import { createTagDefinition, LINT } from '@ferrule/mobile/src/controller/simulator/dataTypes';
import type { AlarmDefinition } from '@ferrule/mobile/src/domain/alarms/types';

import { startSimController, type SimController } from '../SimController/SimController';

/** `Tag_N` always holds N, so a reply that is attributed to another tag is detectable. */
export const CONSTANT_TAG_COUNT = 600;
/** Holds the time at which the controller handled the request, so a late or repeated reply is detectable. */
const CLOCK_PATH = 'Soak_Clock';
export const WRITE_PATH = 'Recipe[9]';

export const LOGGED_PATHS = [CLOCK_PATH, WRITE_PATH, 'Tag_17', 'Tag_599', 'Tank_Level', 'Tag_5.2'];

const ALARM_FIELDS = { kind: 'analog', deadband: 0, severity: 'fault' } as const;

/** The tank level reaches this limit every 40 s. */
export const TANK_ALARM: AlarmDefinition = {
  ...ALARM_FIELDS,
  id: 'tank',
  tagPath: 'Tank_Level',
  h: 80,
  text: 'Tank level high',
};

/** Only a wrong value can raise one of these. */
export const CONSTANT_ALARMS = Array.from({ length: 50 }, (_, index): AlarmDefinition => ({
  ...ALARM_FIELDS,
  id: `constant-${index}`,
  tagPath: `Tag_${index}`,
  l: index - 1,
  h: index + 1,
  text: `Tag_${index} differs from ${index}`,
}));

export async function startSoakController(): Promise<SimController> {
  let onScan: ((timeMs: number) => void) | undefined = undefined;
  const controller = await startSimController({
    tagCount: CONSTANT_TAG_COUNT,
    getTimeMs: () => {
      const timeMs = Date.now();
      onScan?.(timeMs);
      return timeMs;
    },
  });
  controller.downloadProgram((memory) => memory.defineTag(createTagDefinition(CLOCK_PATH, LINT)));
  onScan = (timeMs) => controller.line.memory.setValue(CLOCK_PATH, BigInt(timeMs));
  return controller;
}
