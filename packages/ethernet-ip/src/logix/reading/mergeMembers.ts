import { countElements } from '../../dimensions';
import { BITS_PER_WORD, BOOL_ARRAY_WORD, type DataType } from '../dataTypes';
import { groupBy } from './groupBy';
import type { Declaration, Target, Variable } from './VariableTable';

/** The bytes that one more read adds to a request and to its reply, besides its path and its value. */
export const READ_OVERHEAD = 14;

/** One requested path, and the element of a read that supplies its value. */
export interface Selection {
  resultIndex: number;
  target: Target;
  /** The target's own variable, or a structure that encloses it. */
  variable: Variable;
  index: number;
  /** The target's position within the enclosing structure. */
  member: { declaration: Declaration; offset: number } | undefined;
}

/** The ways to read one path: through each enclosing structure, outermost first, and then directly. */
type Alternatives = readonly Selection[];

/** Converts an index in a path to an index in a request. Only those of a BOOL array differ. */
export function getElementIndex(dataType: DataType | undefined, index: number): number {
  return dataType === BOOL_ARRAY_WORD ? Math.floor(index / BITS_PER_WORD) : index;
}

/** A path with an invalid subscript has only its direct read, so that the controller reports the error. */
function listAlternatives(selection: Selection): Alternatives {
  const { declaration } = selection.variable;
  if (!declaration || declaration.dataType.type.kind === 'raw') return [selection];
  const alternatives = [selection];
  let offset = 0;
  for (
    let { variable, index } = selection;
    variable.parent;
    index = variable.parentIndex, variable = variable.parent
  ) {
    const parentDimensions = variable.parent.declaration?.dimensions;
    if (!variable.declaration || !parentDimensions || variable.parent.indexCount < parentDimensions.length)
      return [selection];
    const { dataType, dimensions, offset: memberOffset, isOutOfBounds } = variable.declaration;
    const elementIndex = getElementIndex(dataType, index);
    if (isOutOfBounds || variable.indexCount > dimensions.length || elementIndex >= (dimensions[0] ?? 1))
      return [selection];
    offset += memberOffset + elementIndex * (dataType.byteSize ?? 0);
    alternatives.unshift({
      ...selection,
      variable: variable.parent,
      index: variable.parentIndex,
      member: { declaration, offset },
    });
  }
  return alternatives;
}

/** Estimates the bytes on the wire, assuming that the elements of one array merge into one read. */
function estimateCost(selections: readonly Selection[]): number {
  let cost = 0;
  for (const [{ path, dataType, indexCount, declaration }, group] of groupBy(
    selections,
    ({ variable }) => variable,
  )) {
    const elementCount =
      indexCount === 0
        ? countElements(declaration?.dimensions ?? []) || 1
        : new Set(group.map(({ index }) => getElementIndex(dataType, index))).size;
    cost += READ_OVERHEAD + path.length + elementCount * (dataType?.byteSize ?? 0);
  }
  return cost;
}

function chooseAlternatives(candidates: readonly Alternatives[], depth: number, chosen: Selection[]): void {
  const getSelection = (alternatives: Alternatives) => alternatives[depth] as Selection;
  for (const [variable, group] of groupBy(
    candidates,
    (alternatives) => getSelection(alternatives).variable,
  )) {
    const isMerged =
      variable.dataType?.allowsMerging &&
      !variable.isWholeReadDenied &&
      group.length > 1 &&
      estimateCost(group.map(getSelection)) <
        estimateCost(group.map((alternatives) => alternatives.at(-1) as Selection));
    const nestedCandidates: Alternatives[] = [];
    for (const alternatives of group) {
      if (isMerged || depth === alternatives.length - 1) chosen.push(getSelection(alternatives));
      else nestedCandidates.push(alternatives);
    }
    if (nestedCandidates.length > 0) chooseAlternatives(nestedCandidates, depth + 1, chosen);
  }
}

/** Redirects reads of members to an enclosing structure where that is allowed and takes fewer bytes. */
export function mergeMembers(selections: readonly Selection[]): Selection[] {
  const chosen: Selection[] = [];
  const candidates: Alternatives[] = [];
  for (const selection of selections) {
    const { variable, target } = selection;
    if (variable.requiresWholeTag) chosen.push(listAlternatives(selection)[0] as Selection);
    // Definition checks cost more than merging saves.
    else if (!variable.parent || !variable.declaration || variable.checks?.length || target.isIsolated)
      chosen.push(selection);
    else candidates.push(listAlternatives(selection));
  }
  chooseAlternatives(candidates, 0, chosen);
  return chosen;
}
