import type { exports as source } from '@/locales/en/exports';
import type { Translation } from '@/locales/translation';

export const exports: Translation<typeof source> = {
  title: 'تصدير',
  period: 'الفترة',
  from: 'اليوم الأول',
  to: 'اليوم الأخير',
  presets: {
    thisWeek: 'هذا الأسبوع',
    lastWeek: 'الأسبوع الماضي',
    thisMonth: 'هذا الشهر',
    lastMonth: 'الشهر الماضي',
  },
  locked: { title: 'هذه الفترة مقفلة', detail: 'ساعاتها نهائية' },
  unlocked: { title: 'هذه الفترة غير مقفلة', detail: 'قد تتغير ساعاتها' },
  report: 'التقرير',
  reports: {
    totals: { title: 'الإجماليات لكل شخص', detail: 'الساعات والعمل الإضافي وأيام الإجازة' },
    days: { title: 'الساعات لكل يوم', detail: 'صف لكل شخص ويوم' },
    shifts: { title: 'الورديات', detail: 'الأوقات والاستراحات والمراجعات' },
    leave: { title: 'الإجازات', detail: 'طلبات الإجازة المعتمدة' },
    expenses: { title: 'المصروفات', detail: 'مطالبات المصروفات المعتمدة' },
  },
  share: 'تصدير بصيغة CSV',
  failed: 'تعذّر التصدير. تحقق من اتصالك وحاول مرة أخرى.',
};
