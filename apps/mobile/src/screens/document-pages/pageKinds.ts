export const PAGE_KINDS = {
  logic: {
    title: 'Logic Pages',
    reportTitle: 'Logic pages',
    listHref: '/project/logic',
    icon: 'code-slash',
    emptyTitle: 'No logic pages yet',
    emptyMessage: 'Keep the rungs and interlocks that you need at the machine, each with your notes.',
  },
  plan: {
    title: 'Distribution Plan',
    reportTitle: 'Distribution plan',
    listHref: '/project/plan',
    icon: 'map-outline',
    emptyTitle: 'No plan pages yet',
    emptyMessage: 'Bring in the plan as a PDF, or photograph the copy in the cabinet door.',
  },
} as const;
