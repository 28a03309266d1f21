export const LIST_TYPES = ['io', 'faults', 'schema'] as const;
export type ListType = (typeof LIST_TYPES)[number];

export const LIST_LABELS: Record<ListType, string> = {
  io: 'I/O list',
  faults: 'Fault list',
  schema: 'Schema',
};
