import { confirmAction } from '../../components/overlay/dialogs';
import type { ProjectPart, RepairPlan } from '../../storage/projectRepair';

const PART_LABELS: Record<ProjectPart, string> = {
  summary: 'Its name and connection',
  journal: 'Some of the latest changes',
  ioPoints: 'The I/O list and its checks',
  hmiScreens: 'The HMI screens',
  logicPages: 'The logic pages',
  planPages: 'The distribution plan',
  datasheetSections: 'The datasheet',
  alarmDefinitions: 'The fault list',
  alarmEvents: 'The fault history',
  trendSetups: 'The trend’s tags',
  trendSessions: 'The trend logs',
  schemas: 'The schemas',
  quickLinks: 'The quick links',
  changeEntries: 'The change log',
  pinnedTags: 'The pinned tags',
  tagDescriptions: 'The tag descriptions',
  writeLogEntries: 'The write log',
};

function listParts(parts: readonly ProjectPart[]): string {
  return parts.map((part) => `• ${PART_LABELS[part]}`).join('\n');
}

export function confirmRepair({ damagedParts, restoredParts }: RepairPlan): Promise<boolean> {
  const lostParts = damagedParts.filter((part) => !restoredParts.includes(part));
  const paragraphs: string[] = [];
  if (restoredParts.length > 0)
    paragraphs.push('Damaged, but a repair restores it in full:', listParts(restoredParts));
  if (lostParts.length > 0)
    paragraphs.push(
      'Damaged, and cannot be restored in full:',
      listParts(lostParts),
      'A repair opens the project with everything that can still be read. If you have a backup, you can also import that as a copy.',
    );
  return confirmAction({
    title: 'Repair this project?',
    message: paragraphs.join('\n\n'),
    confirmLabel: 'Repair',
  });
}
