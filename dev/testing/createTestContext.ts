import type { EditContext } from '@ferrule/mobile/src/domain/common/EditContext';

/** Sequential IDs and a fixed clock. */
export function createTestContext(timeMs = 0): EditContext {
  let idCount = 0;
  return { generateId: () => `id-${(idCount += 1)}`, getTimeMs: () => timeMs };
}
