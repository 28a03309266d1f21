/** Returns undefined without samples. */
export function summarizeLatency(
  samplesMs: readonly number[],
): { meanMs: number; maxMs: number } | undefined {
  if (samplesMs.length === 0) return undefined;
  return {
    meanMs: samplesMs.reduce((sum, sample) => sum + sample) / samplesMs.length,
    maxMs: Math.max(...samplesMs),
  };
}

export function formatLatency(latencyMs: number): string {
  return latencyMs < 1 ? '<1 ms' : `${Math.round(latencyMs)} ms`;
}
