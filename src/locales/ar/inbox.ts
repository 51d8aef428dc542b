import type { inbox as source } from '@/locales/en/inbox';
import type { Translation } from '@/locales/translation';

export const inbox: Translation<typeof source> = {
  title: 'الوارد',
  titleWithCount_zero: 'الوارد، لا إشعارات جديدة',
  titleWithCount_one: 'الوارد، إشعار واحد غير مقروء',
  titleWithCount_two: 'الوارد، إشعاران غير مقروءين',
  titleWithCount_few: 'الوارد، {{count}} إشعارات غير مقروءة',
  titleWithCount_many: 'الوارد، {{count}} إشعارًا غير مقروء',
  titleWithCount_other: 'الوارد، {{count}} إشعار غير مقروء',
  unread: 'جديد',
  today: 'اليوم',
  earlier: 'سابقًا',
  markAllRead: 'تعليم الكل كمقروء',
  channelName: 'القرارات والتذكيرات',
  empty: {
    title: 'لا جديد لديك',
    message: 'ستظهر هنا القرارات بشأن طلباتك والتذكيرات الخاصة بوردياتك.',
  },
  access: {
    title: 'الإشعارات متوقفة',
    message: 'فعّلها لتصلك القرارات وتذكيرات تسجيل الانصراف.',
    turnOn: 'تفعيل الإشعارات',
    openSettings: 'فتح الإعدادات',
  },
  reminder: {
    title: 'هل ما زلت في الدوام؟',
    body: 'سجّلت حضورك قبل أكثر من 16 ساعة. إن نسيت تسجيل الانصراف فأدخل وقت انتهائك.',
  },
};
