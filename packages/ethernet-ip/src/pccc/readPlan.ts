import { createDataView } from '../bytes';
import type { ReadResult } from '../drivers/Driver';
import { createMissingError, EthernetIpError, toRequestError } from '../errors';
import type { Priority } from '../transport/RequestQueue';
import { parseAddress, type Address } from './address';
import { createReadCommand } from './commands';
import type { PcccChannel } from './PcccChannel';

export const INVALID_ADDRESS_ERROR = createMissingError(
  'Not a data file address such as N7:0, B3:1/4 or T4:0.ACC',
);

/** PCCC has no fragmentation, and this is the lowest limit that sources give for a reply. */
const MAX_RANGE_SIZE = 220;

interface Selection extends Address {
  resultIndex: number;
}

/** Addresses of one file in ascending order, which one command can read. */
type ReadRange = [Selection, ...Selection[]];

export interface ReadPlan {
  pathCount: number;
  ranges: readonly ReadRange[];
}

function compareFiles(left: Address, right: Address): number {
  return (
    left.fileNumber - right.fileNumber ||
    left.fileType.code - right.fileType.code ||
    (left.slot ?? 0) - (right.slot ?? 0)
  );
}

/** A round trip costs more than any gap, so elements are merged whenever one reply can hold them. */
export function planReads(paths: readonly string[]): ReadPlan {
  const selections = paths.flatMap((path, resultIndex) => {
    const address = parseAddress(path);
    return address ? { ...address, resultIndex } : [];
  });
  const ranges: ReadRange[] = [];
  for (const selection of selections.sort(
    (left, right) => compareFiles(left, right) || left.index - right.index,
  )) {
    const range = ranges.at(-1);
    const maxElementCount = Math.floor(MAX_RANGE_SIZE / selection.fileType.elementSize);
    if (
      range &&
      compareFiles(range[0], selection) === 0 &&
      selection.index - range[0].index < maxElementCount
    )
      range.push(selection);
    else ranges.push([selection]);
  }
  return { pathCount: paths.length, ranges };
}

function decodeSelection(
  { field, fileType, index }: Selection,
  view: DataView,
  startIndex: number,
): ReadResult {
  try {
    return { value: field.decodeValue(view, (index - startIndex) * fileType.elementSize), type: field.type };
  } catch (error) {
    return { error: toRequestError(error) };
  }
}

export async function executeReadPlan(
  channel: PcccChannel,
  { pathCount, ranges }: ReadPlan,
  priority: Priority,
): Promise<ReadResult[]> {
  const results = new Array<ReadResult>(pathCount).fill({ error: INVALID_ADDRESS_ERROR });

  const failRange = (range: ReadRange, error: EthernetIpError) => {
    for (const { resultIndex } of range) results[resultIndex] = { error };
    return error;
  };

  /**
   * One element beyond the end of the file fails a whole range, so a refused range is bisected. Resolves with the
   * error of its last element, which also applies to every later element.
   */
  const readRange = async (range: ReadRange): Promise<EthernetIpError | undefined> => {
    const startIndex = range[0].index;
    const elementCount = (range.at(-1) as Selection).index - startIndex + 1;
    const data = await channel
      .sendCommand(createReadCommand(range[0], startIndex, elementCount), priority)
      .catch(toRequestError);
    if (!(data instanceof EthernetIpError)) {
      const view = createDataView(data);
      for (const selection of range)
        results[selection.resultIndex] = decodeSelection(selection, view, startIndex);
      return undefined;
    }
    if (elementCount === 1 || data.details.cause !== 'missing') return failRange(range, data);
    const splitIndex = range.findIndex(({ index }) => index >= startIndex + elementCount / 2);
    const [lowerRange, upperRange] = [range.slice(0, splitIndex), range.slice(splitIndex)] as [
      ReadRange,
      ReadRange,
    ];
    const error = await readRange(lowerRange);
    return error ? failRange(upperRange, error) : readRange(upperRange);
  };

  await Promise.all(ranges.map(readRange));
  return results;
}
