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

export function confirmRepair({ damagedParts }: RepairPlan): Promise<boolean> {
  const partList = damagedParts.map((part) => `• ${PART_LABELS[part]}`).join('\n');
  return confirmAction({
    title: 'Repair this project?',
    message: `This is damaged and cannot be read:\n\n${partList}\n\nA repair opens the project without it and keeps everything else. If you have a backup, you can also import that as a copy.`,
    confirmLabel: 'Repair',
  });
}
