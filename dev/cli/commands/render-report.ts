import { randomUUID } from 'node:crypto';

import type { Transaction } from '@ferrule/mobile/src/domain/project/transaction';
import { createImportTransaction } from '@ferrule/mobile/src/import-export/commitImport';
import { buildFaultListReport } from '@ferrule/mobile/src/reports/faults/faultListReport';
import { buildIoReport } from '@ferrule/mobile/src/reports/io/ioReport';
import { renderReport } from '@ferrule/mobile/src/reports/renderReport';
import { buildSchemaReport } from '@ferrule/mobile/src/reports/schema/schemaReport';

import { previewImportFile } from '../previewImportFile';

function buildReport(transaction: Transaction) {
  const changeEntries = transaction.changeEntries?.put ?? [];
  const schema = transaction.schemas?.put?.[0];
  if (schema) return buildSchemaReport({ schema, changeEntries });
  if (transaction.alarmDefinitions?.put) return buildFaultListReport(transaction.alarmDefinitions.put);
  return buildIoReport({ points: transaction.ioPoints?.put ?? [], changeEntries });
}

export async function runCommand(commandArguments: string[]): Promise<string> {
  const { fileName, preview } = await previewImportFile(commandArguments);
  const context = { generateId: () => randomUUID(), getTimeMs: () => Date.now() };
  const transaction = createImportTransaction(preview, fileName, { ioPoints: [], schemas: [] }, context);
  return renderReport({
    ...(await buildReport(transaction)),
    projectName: fileName,
    createdAtMs: context.getTimeMs(),
  });
}
