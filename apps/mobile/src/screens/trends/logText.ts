import { formatByteSize, formatCount, formatDuration, joinDetails } from '../../domain/common/format';
import type { LogStopReason, TrendSession } from '../../domain/trends/types';
import { sumByteSizes } from '../../storage/transfer';
import type { LogFileInfo } from '../../storage/trend-log/TrendLogFiles';
import type { Tone } from '../../theme';

interface LogStatus {
  label: string;
  tone: Tone;
  message: string;
}

const RUNNING_STATUS: LogStatus = {
  label: 'Running',
  tone: 'success',
  message: 'The chart shows the rows up to the moment it was opened.',
};

const STOP_STATUSES: Partial<Record<LogStopReason, LogStatus>> = {
  interrupted: {
    label: 'Interrupted',
    tone: 'warning',
    message: 'The app was closed while this log ran. The rows up to then are kept.',
  },
  writeFailed: {
    label: 'Write failed',
    tone: 'error',
    message: 'The file could not be written, so the log stopped. The rows up to then are kept.',
  },
};

/** Returns undefined for a log that ended normally. */
export function getLogStatus({ stopReason }: TrendSession): LogStatus | undefined {
  return stopReason ? STOP_STATUSES[stopReason] : RUNNING_STATUS;
}

export function describeLogSize(
  { startedAt, stoppedAt }: TrendSession,
  files: readonly LogFileInfo[],
): string {
  return joinDetails(
    stoppedAt && formatDuration(Date.parse(stoppedAt) - Date.parse(startedAt)),
    files.length === 0 ? 'file missing' : formatByteSize(sumByteSizes(files)),
    files.length > 1 && formatCount(files.length, 'file'),
  );
}
