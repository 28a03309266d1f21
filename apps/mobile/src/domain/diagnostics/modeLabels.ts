export const MODE_LABELS = { run: 'Run', program: 'Program', test: 'Test', fault: 'Fault' };
export const MODE_TONES = { run: 'success', program: 'warning', test: 'warning', fault: 'error' } as const;
