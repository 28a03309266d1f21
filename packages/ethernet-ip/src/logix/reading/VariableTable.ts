import { encodeElementSegment, encodeSymbolicPath } from '../../cip/segments';
import type { PendingLookup } from '../../drivers/runLookup';
import { parseTagPath, type TagPathSegment } from '../../tagPath';
import type { DataType, Member } from '../dataTypes';
import type { DefinitionCheck } from '../definitions/DefinitionCheck';
import { listScopeSegments } from '../definitions/symbolObject';
import { CONTROLLER_SCOPE, PROGRAM_SCOPE_PATTERN, type ListedSymbol } from '../definitions/SymbolTable';

/** The table is cleared beyond this many paths, so that browsing for days does not grow it without bound. */
const MAX_PATH_COUNT = 100_000;
/** Leaves space for the last index and the parameters of any tag service in the smallest message. */
const MAX_ENCODED_PATH_SIZE = 460;

/** A variable as the symbol table and the templates describe it. `offset` is relative to the enclosing structure. */
export interface Declaration extends Member {
  symbol: ListedSymbol;
}

/** A tag or member without the last index of its subscript: `A[1].B[2]` and `A[1].B[3].7` share one variable. */
export interface Variable {
  readonly scope: string;
  readonly name: string;
  readonly indexCount: number;
  /** The enclosing structure, and the last index of its subscript. */
  readonly parent: Variable | undefined;
  readonly parentIndex: number;
  /** The symbolic request path, without the last index. */
  readonly path: readonly number[];
  /** The members, by the index of the enclosing element and their own name. */
  children: Map<string, Variable> | undefined;

  /** Taken from the declaration or from a reply. */
  dataType: DataType | undefined;
  /** True once a reply has carried `dataType`, after which any other type implies a download. */
  isTypeConfirmed: boolean;
  /** For a variable without subscript: 0 for a scalar, the length of an array, or undefined while unknown. */
  elementCount: number | undefined;
  declaration?: Declaration;
  /** Present if `dataType` or `elementCount` is not evident from each reply. */
  checks?: readonly DefinitionCheck[];
  pendingLookup?: PendingLookup;
  isPrefetched?: boolean;
  isInstanceRefused?: boolean;
  isWholeReadDenied?: boolean;
  /** The device serves this member only as a part of its whole tag. */
  requiresWholeTag?: boolean;
}

/** One parsed path. */
export interface Target {
  readonly path: string;
  readonly variable: Variable;
  /** The last index of the subscript; 0 without one. */
  readonly index: number;
  readonly bitIndex: number | undefined;
  /** Whether the controller found the path; undefined until it is read. A change implies a download. */
  exists: boolean | undefined;
  /** True while the target is read apart from its neighbours, because a merged read failed. */
  isIsolated: boolean;
  isolationCount: number;
  /** The members or elements to read if the target cannot be read whole. */
  componentPaths?: readonly string[];
}

/** The paths that were read from one program, and what is known about each. */
export class VariableTable {
  private readonly targets = new Map<string, Target>();
  private readonly roots = new Map<string, Variable>();

  /** Returns undefined for an invalid path. */
  getTarget(path: string): Target | undefined {
    return this.targets.get(path) ?? this.createTarget(path);
  }

  private createTarget(path: string): Target | undefined {
    if (this.targets.size >= MAX_PATH_COUNT) {
      this.targets.clear();
      this.roots.clear();
    }
    const { segments = [], bitIndex } = parseTagPath(path) ?? {};
    const scopeSegment = PROGRAM_SCOPE_PATTERN.test(path) ? segments.shift() : undefined;
    if (scopeSegment?.indices.length) return undefined;
    let variable: Variable | undefined;
    let index = 0;
    for (const segment of segments) {
      variable = this.getVariable(scopeSegment?.name ?? CONTROLLER_SCOPE, variable, index, segment);
      if (!variable) return undefined;
      index = segment.indices.at(-1) ?? 0;
    }
    if (!variable) return undefined;
    const target = {
      path,
      variable,
      index,
      bitIndex,
      exists: undefined,
      isIsolated: false,
      isolationCount: 0,
    };
    this.targets.set(path, target);
    return target;
  }

  private getVariable(
    scope: string,
    parent: Variable | undefined,
    parentIndex: number,
    { name, indices }: TagPathSegment,
  ): Variable | undefined {
    const siblings = parent ? (parent.children ??= new Map<string, Variable>()) : this.roots;
    const leadingIndices = indices.slice(0, -1);
    const key = `${parent ? parentIndex : scope}.${name}${indices.length > 0 ? `[${leadingIndices.join()}` : ''}`;
    const existingVariable = siblings.get(key);
    if (existingVariable) return existingVariable;

    const segment = { name, indices: leadingIndices };
    const ownPath = encodeSymbolicPath(parent ? [segment] : [...listScopeSegments(scope), segment]);
    const path = ownPath && parent ? getElementPath(parent, parentIndex).concat(ownPath) : ownPath;
    if (!path || path.length > MAX_ENCODED_PATH_SIZE) return undefined;
    const variable: Variable = {
      scope,
      name,
      indexCount: indices.length,
      parent,
      parentIndex,
      path,
      children: undefined,
      dataType: undefined,
      isTypeConfirmed: false,
      elementCount: undefined,
    };
    siblings.set(key, variable);
    return variable;
  }
}

export function getRootVariable(variable: Variable): Variable {
  return variable.parent ? getRootVariable(variable.parent) : variable;
}

/** Completes `path` with the last index. `elementIndex` is ignored for a variable without subscript. */
export function getElementPath(
  variable: Variable,
  elementIndex: number,
  path = variable.path,
): readonly number[] {
  return variable.indexCount === 0 ? path : path.concat(encodeElementSegment(elementIndex));
}
