import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import { timestampSchema } from '../domain/common/fields';
import { parseLicenceCode, type LicenceCodeResult } from '../domain/licence/licenceCode';
import type { SecureStore } from '../services';

const LICENCE_KEY = 'licence';

const licenceSchema = z.object({
  code: z.string().refine((code) => parseLicenceCode(code).status === 'valid'),
  activatedAt: timestampSchema,
});
type Licence = z.infer<typeof licenceSchema>;

/** An entry that cannot be decrypted, as after a restore to another phone, counts as no licence. */
function loadLicence(secureStore: SecureStore): Licence | undefined {
  try {
    return licenceSchema.safeParse(JSON.parse(secureStore.getItem(LICENCE_KEY) ?? 'null')).data;
  } catch {
    return undefined;
  }
}

export class LicenceStore {
  readonly state: StoreApi<{ licence?: Licence }>;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly context: EditContext,
  ) {
    this.state = createStore<{ licence?: Licence }>(() => ({ licence: loadLicence(secureStore) }));
  }

  isLicensed(): boolean {
    return this.state.getState().licence !== undefined;
  }

  activateLicence(text: string): LicenceCodeResult {
    const result = parseLicenceCode(text);
    if (result.status === 'valid') {
      const licence = { code: result.code, activatedAt: getTimestamp(this.context) };
      this.secureStore.setItem(LICENCE_KEY, JSON.stringify(licence));
      this.state.setState({ licence });
    }
    return result;
  }
}
