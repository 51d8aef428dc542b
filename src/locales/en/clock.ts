export const clock = {
  state: {
    offClock: 'Off clock',
    onClock: 'On clock since {{time}}',
    onBreak: 'On break since {{time}}',
  },
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  weekTotal: '{{duration}} so far this week',
  weekEmpty: 'No hours yet this week',
  offline: 'Offline · you can still punch',
  offlineShort: 'Offline',
  storageFailed: 'That punch wasn’t saved. Free up space on your phone and tap again.',
  punch: { in: 'Clock in', out: 'Clock out', break_start: 'Start break', break_end: 'End break' },
  break: {
    type: 'Type of break',
    paid: 'Paid',
    unpaid: 'Unpaid',
    paidSummary: 'Paid break · {{duration}} worked before it',
    unpaidSummary: 'Unpaid break · {{duration}} worked before it',
    deducted: 'Not counting {{duration}} of unpaid break',
  },
  summary: {
    title: 'You worked {{duration}}',
    unpaidBreak: '{{duration}} unpaid break',
    paidBreak: '{{duration}} paid break',
  },
  site: {
    zone: '{{radius}} zone',
    unassigned: 'No longer one of your sites',
    change: 'Change site: {{name}}',
    pickerTitle: 'Where are you working?',
    switchTo: 'Switch to {{name}}',
    map: 'Map',
    mapLabel: 'Map of the zone around {{name}}',
  },
  position: {
    check: 'Check my position',
    locating: 'Locating…',
    in_zone: 'In zone',
    outside_zone: 'Outside zone',
    position_weak: 'Position weak',
    on_wifi: 'On office Wi-Fi',
    distance: '{{distance}} from site',
    accuracy: 'GPS ±{{distance}}',
  },
  offsite: {
    request: 'Request off-site',
    view: 'View off-site request',
    missing: {
      title: 'Working somewhere else?',
      message: 'A punch from here needs an approved off-site request, or it’s flagged.',
    },
    pending: {
      title: 'Off-site request sent',
      message: 'A punch from here is flagged until your manager approves the request.',
    },
    approved: {
      title: 'Off-site work approved',
      message: 'You can punch from here until {{time}}.',
    },
  },
  privacy: {
    idle: 'Your location is not being read',
    checking: 'Only you see your position, for a minute',
    punching: 'Reading your location for this punch',
  },
  sharing: {
    sign: 'Sharing live location',
    noticeTitle: 'Sharing your location with your manager',
    noticeBody: 'It stops when you take a break or clock out.',
  },
  result: {
    locating: 'Finding your position…',
    locatingMessage: 'Your time is saved. Keep the app open a moment.',
    sending: 'Checking your punch…',
    sendingMessage: 'Your time is saved.',
    pending: 'Pending sync',
    pendingMessage_one:
      'Saved on this phone with its real time. It’s sent as soon as there’s a connection.',
    pendingMessage_other:
      '{{count}} punches are saved on this phone with their real times. They’re sent as soon as there’s a connection.',
    verified: 'Verified',
    stored: {
      distance: 'Only your distance from the site was saved.',
      wifi: 'Confirmed by the office Wi-Fi.',
      coordinates: 'Your coordinates were saved, as sharing is on.',
    },
    flagged: 'Flagged: {{reason}}',
    flaggedMessage: 'Your time still counts. A manager will review it.',
  },
  refused: {
    in: 'Your clock-in wasn’t recorded',
    out: 'Your clock-out wasn’t recorded',
    break_start: 'The start of your break wasn’t recorded',
    break_end: 'The end of your break wasn’t recorded',
    dismiss: 'Dismiss',
    dismissMessage:
      'This phone has the only record. If you worked that time, request a correction first.',
    single: { dismissTitle: 'Dismiss this punch?', dismissConfirm: 'Dismiss punch' },
    several: {
      title: 'These punches weren’t recorded',
      dismissTitle: 'Dismiss these punches?',
      dismissConfirm: 'Dismiss punches',
    },
  },
  longShift: {
    title: 'Forgot to clock out?',
    message: 'You clocked in on {{start}}. Clocking out now will be flagged for review.',
    action: 'Enter when I finished',
  },
  access: {
    denied: 'Location access is off',
    approximate: 'Precise location is off',
    services_off: 'Location is switched off on this phone',
    purpose: 'Shiftmark needs it to confirm that you’re on site.',
    withWifi: 'You can still punch on the office Wi-Fi.',
    withoutWifi: 'You can still punch, and a manager will review it.',
    openSettings: 'Open Settings',
  },
  rationale: {
    title: 'Confirm you’re on site',
    messages: {
      clockIn:
        'Your clock-in time is saved. Your phone will ask for precise location next. With no location within 30 seconds, a manager reviews this punch.',
      positionCheck:
        'Shiftmark checks each punch against the site’s zone. Your phone will ask for precise location next.',
    },
    when: {
      title: 'Only when you work',
      text: 'Read when you punch and while you’re on the clock.',
    },
    what: {
      title: 'Only the distance is saved',
      text: 'Not your coordinates, unless you turn on sharing.',
    },
    never: { title: 'Never in your own time', text: 'It stops on breaks and when you clock out.' },
    continue: 'Continue',
  },
  noSite: {
    title: 'Ask your manager to assign a site',
    message: 'As soon as you have one, you can clock in here with one tap.',
    checkAgain: 'Check again',
    managerTitle: 'You have no site yet',
    managerMessage: 'To clock in yourself, open a site and add your name to its workers.',
    openSites: 'Open Sites',
  },
} as const;
