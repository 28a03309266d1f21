import { createLicenceCode } from '@ferrule/mobile/src/domain/licence/licenceCode';

/** For development and tests only. Its payload spells TEST three times. */
export const TEST_LICENCE_CODE = createLicenceCode(
  Uint8Array.of(26, 14, 25, 26, 26, 14, 25, 26, 26, 14, 25, 26),
);
