import { formatTagValue } from '../domain/tags/formatTagValue';
import { parseTagInput } from '../domain/tags/parseTagInput';
import { isScalarValue } from '../domain/tags/readings';
import type { WriteLogEntry } from '../domain/tags/records';
import type { TypedValue } from '../domain/tags/types';
import { toControllerError, type ControllerClient, type ControllerError } from './ControllerClient';

export type WriteRecord = Pick<WriteLogEntry, 'path' | 'oldValue' | 'newValue' | 'outcome' | 'detail'>;

export interface WriteRequest {
  client: ControllerClient;
  path: string;
  /** The value as typed. */
  text: string;
  /** Called with the tag's current value immediately before sending. Returns the reason not to send, if any. */
  checkConfirmation(current: TypedValue): string | undefined;
  /** Called before sending with the outcome `unknown`, and again with the final outcome. */
  logWrite?(record: WriteRecord): void;
}

/** `blocked` means that nothing was sent. `detail` is for the user. */
export interface WriteResult {
  outcome: WriteRecord['outcome'];
  detail: string;
  /** The value immediately before the write. */
  previous?: TypedValue;
  readBack?: TypedValue;
}

function describeOutcome(
  written: TypedValue,
  writeError?: ControllerError,
  readBack?: TypedValue,
): Pick<WriteRecord, 'outcome' | 'detail'> {
  const statusCode = writeError?.details.statusCode;
  if (writeError && statusCode !== undefined) {
    return {
      outcome: 'refused',
      detail: `Status ${statusCode}: ${writeError.message}. The old value stays.`,
    };
  }
  if (writeError?.details.isUnsent) return { outcome: 'blocked', detail: writeError.message };
  const readBackText = readBack
    ? `Read back: ${formatTagValue(readBack)}`
    : 'The tag could not be read again';
  if (writeError) {
    return {
      outcome: 'unknown',
      detail: `No reply came, so the value may or may not have been written. It was not sent again. ${readBackText}.`,
    };
  }
  if (!readBack) return { outcome: 'unknown', detail: `The controller accepted the write. ${readBackText}.` };
  if (readBack.value === written.value) return { outcome: 'confirmed', detail: readBackText };
  return {
    outcome: 'differs',
    detail: `${readBackText}. The controller accepted the write, but the program may have overwritten it.`,
  };
}

/** The only path to `ControllerClient.writeTag`: validate, check the confirmation, send once, read back, log. */
export async function performWrite({
  client,
  path,
  text,
  checkConfirmation,
  logWrite,
}: WriteRequest): Promise<WriteResult> {
  let current: TypedValue;
  try {
    current = await client.readTag(path);
  } catch (error) {
    return {
      outcome: 'blocked',
      detail: `${path} could not be read first: ${toControllerError(error).message}`,
    };
  }
  if (!isScalarValue(current.value))
    return { outcome: 'blocked', detail: `${path} is not a single value. Choose one element or member.` };
  const input = parseTagInput(text, current.type);
  if (input.error !== undefined) return { outcome: 'blocked', detail: input.error };
  const denial = checkConfirmation(current);
  if (denial !== undefined) return { outcome: 'blocked', detail: denial };

  const written = { value: input.value, type: current.type };
  const values = { path, oldValue: formatTagValue(current), newValue: formatTagValue(written) };
  logWrite?.({ ...values, outcome: 'unknown', detail: 'No result was recorded.' });
  const writeError = await client
    .writeTag(path, current.type, input.value)
    .then(() => undefined, toControllerError);
  const readBack = await client.readTag(path).catch(() => undefined);
  const result = describeOutcome(written, writeError, readBack);
  logWrite?.({ ...values, ...result });
  return { ...result, previous: current, readBack };
}
