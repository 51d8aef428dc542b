export const exports = {
  title: 'Export',
  period: 'Period',
  from: 'First day',
  to: 'Last day',
  presets: {
    thisWeek: 'This week',
    lastWeek: 'Last week',
    thisMonth: 'This month',
    lastMonth: 'Last month',
  },
  locked: { title: 'This period is locked', detail: 'Its hours are final' },
  unlocked: { title: 'This period isn’t locked', detail: 'Its hours can still change' },
  report: 'Report',
  reports: {
    totals: { title: 'Totals per person', detail: 'Hours, overtime and leave days' },
    days: { title: 'Hours per day', detail: 'One row per person and day' },
    shifts: { title: 'Shifts', detail: 'Times, breaks and reviews' },
    leave: { title: 'Leave', detail: 'Approved leave requests' },
    expenses: { title: 'Expenses', detail: 'Approved expense claims' },
  },
  share: 'Export as CSV',
  failed: 'Couldn’t export. Check your connection and try again.',
} as const;
