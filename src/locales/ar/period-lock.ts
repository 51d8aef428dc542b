import type { periodLock as source } from '@/locales/en/period-lock';
import type { Translation } from '@/locales/translation';

export const periodLock: Translation<typeof source> = {
  title: 'قفل الفترة',
  lockedThrough: 'مقفلة حتى',
  notLocked: 'لم يُقفل شيء بعد',
  explanation: 'الورديات المقفلة لا تتغير، فيبقى ما تصدّره للرواتب نهائيًا.',
  dateLabel: 'القفل حتى',
  lock: 'قفل حتى {{date}}',
  locked: 'تم القفل حتى {{date}}',
  upToDate: 'كل الأيام الماضية مقفلة',
  upToDateHint: 'يمكنك قفل اليوم بعد انتهائه.',
  ready: 'جاهزة للقفل',
  readyHint: 'لا توجد حتى هذا اليوم وردية مفتوحة أو قيد التدقيق أو بانتظار تصحيح.',
  unresolvedCount_zero: 'لا شيء يحتاج إلى معالجة',
  unresolvedCount_one: 'بند واحد يحتاج إلى معالجة أولًا',
  unresolvedCount_two: 'بندان يحتاجان إلى معالجة أولًا',
  unresolvedCount_few: '{{count}} بنود تحتاج إلى معالجة أولًا',
  unresolvedCount_many: '{{count}} بندًا تحتاج إلى معالجة أولًا',
  unresolvedCount_other: '{{count}} بند تحتاج إلى معالجة أولًا',
  unresolvedHint: 'افتح كل بند للبتّ فيه أو تصحيحه، أو اختر يومًا أسبق.',
  unresolved: {
    open_shift: 'ما زالت مفتوحة',
    flagged_shift: 'قيد التدقيق',
    pending_correction: 'تصحيح',
  },
  confirm: {
    title: 'القفل حتى {{date}}؟',
    message:
      'لن يمكن تصحيح الورديات التي تبدأ في هذا اليوم أو قبله، وستُرفض تسجيلاتها التي تصل متأخرة.',
    action: 'قفل',
  },
  unlock: {
    open: 'فتح القفل',
    title: 'فتح قفل أيام',
    message: 'يمكن بعدها تصحيح وردياتها. صدّرها من جديد بعد ذلك.',
    all: 'فتح قفل كل الأيام',
    from: 'فتح القفل ابتداءً من',
    action: 'فتح قفل الأيام',
    done: 'تم فتح قفل الأيام',
  },
  history: {
    title: 'سجل القفل',
    unlockedFrom: 'فُتح القفل ابتداءً من {{date}}',
    unlockedAll: 'فُتح قفل كل الأيام',
    emptyTitle: 'لا أقفال بعد',
    emptyMessage: 'يظهر هنا كل قفل وفتح قفل، مع من قام به وسببه.',
  },
};
