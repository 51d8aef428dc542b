export const inbox = {
  title: 'Inbox',
  titleWithCount_one: 'Inbox, {{count}} unread',
  titleWithCount_other: 'Inbox, {{count}} unread',
  unread: 'New',
  today: 'Today',
  earlier: 'Earlier',
  markAllRead: 'Mark all as read',
  channelName: 'Decisions and reminders',
  empty: {
    title: 'You’re all caught up',
    message: 'Decisions on your requests and reminders about your shifts will appear here.',
  },
  access: {
    title: 'Notifications are off',
    message: 'Turn them on to hear about decisions and forgotten clock-outs.',
    turnOn: 'Turn on notifications',
    openSettings: 'Open Settings',
  },
  reminder: {
    title: 'Still on the clock?',
    body: 'You clocked in over 16 hours ago. If you forgot to clock out, enter when you finished.',
  },
} as const;
