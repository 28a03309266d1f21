const MAX_EDGE_COUNT = 4;

/** The observed changes of one digital signal. */
export interface SignalTrace {
  /** The value after each of the last changes, oldest first. */
  edges: readonly boolean[];
  changeCount: number;
  /** The value before the first change. */
  initialValue: boolean;
}

export function appendEdge(trace: SignalTrace | undefined, value: boolean): SignalTrace {
  if (!trace) return { edges: [value], changeCount: 1, initialValue: !value };
  return {
    ...trace,
    edges: [...trace.edges, value].slice(-MAX_EDGE_COUNT),
    changeCount: trace.changeCount + 1,
  };
}

export function formatLevel(value: boolean): string {
  return value ? 'on' : 'off';
}

/** Formats "off → on → off". Two equal edges in succession enclose an unobserved change, which gets no arrow. */
export function formatTrace({ edges, changeCount }: SignalTrace): string {
  const parts = edges.map((value, index) =>
    edges[index - 1] === !value
      ? ` → ${formatLevel(value)}`
      : `${index === 0 ? '' : ', '}${formatLevel(!value)} → ${formatLevel(value)}`,
  );
  return changeCount > edges.length ? `… ${parts.join('')} (${changeCount} changes)` : parts.join('');
}

/** True after more changes than operating a sensor twice produces. */
export function isToggling({ changeCount }: SignalTrace): boolean {
  return changeCount > MAX_EDGE_COUNT;
}
