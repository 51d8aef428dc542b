import type { clock as source } from '@/locales/en/clock';
import type { Translation } from '@/locales/translation';

export const clock: Translation<typeof source> = {
  state: {
    offClock: 'خارج الدوام',
    onClock: 'في الدوام منذ {{time}}',
    onBreak: 'في استراحة منذ {{time}}',
  },
  greeting: {
    morning: 'صباح الخير يا {{name}}',
    afternoon: 'طاب يومك يا {{name}}',
    evening: 'مساء الخير يا {{name}}',
  },
  weekTotal: '{{duration}} حتى الآن هذا الأسبوع',
  weekEmpty: 'لا ساعات بعد هذا الأسبوع',
  offline: 'غير متصل · ما زال بإمكانك التسجيل',
  offlineShort: 'غير متصل',
  storageFailed: 'لم يُحفظ هذا التسجيل. أفرغ مساحة في هاتفك واضغط مجددًا.',
  punch: {
    in: 'تسجيل الحضور',
    out: 'تسجيل الانصراف',
    break_start: 'بدء استراحة',
    break_end: 'إنهاء الاستراحة',
  },
  break: {
    type: 'نوع الاستراحة',
    paid: 'مدفوعة',
    unpaid: 'غير مدفوعة',
    paidSummary: 'استراحة مدفوعة · عملت قبلها {{duration}}',
    unpaidSummary: 'استراحة غير مدفوعة · عملت قبلها {{duration}}',
    deducted: 'دون احتساب {{duration}} من الاستراحة غير المدفوعة',
  },
  summary: {
    title: 'عملت {{duration}}',
    unpaidBreak: 'استراحة غير مدفوعة {{duration}}',
    paidBreak: 'استراحة مدفوعة {{duration}}',
  },
  site: {
    zone: 'نطاق {{radius}}',
    unassigned: 'لم يعد من مواقعك',
    change: 'تغيير موقع العمل: {{name}}',
    pickerTitle: 'أين تعمل الآن؟',
    switchTo: 'التبديل إلى {{name}}',
    map: 'الخريطة',
    mapLabel: 'خريطة النطاق حول {{name}}',
  },
  position: {
    check: 'تحقّق من مكاني',
    locating: 'جارٍ تحديد المكان…',
    in_zone: 'داخل النطاق',
    outside_zone: 'خارج النطاق',
    position_weak: 'الإشارة ضعيفة',
    on_wifi: 'على شبكة المكتب',
    distance: '{{distance}} من موقع العمل',
    accuracy: 'الدقة ±{{distance}}',
  },
  offsite: {
    request: 'طلب عمل خارج الموقع',
    view: 'عرض طلب العمل خارج الموقع',
    missing: {
      title: 'هل تعمل في مكان آخر؟',
      message: 'التسجيل من هنا يحتاج إلى طلب عمل خارج الموقع موافَق عليه، وإلا خضع للتدقيق.',
    },
    pending: {
      title: 'أُرسل طلب العمل خارج الموقع',
      message: 'يبقى التسجيل من هنا قيد التدقيق إلى أن يوافق مديرك على الطلب.',
    },
    approved: {
      title: 'تمت الموافقة على العمل خارج الموقع',
      message: 'يمكنك التسجيل من هنا حتى {{time}}.',
    },
  },
  privacy: {
    idle: 'لا تجري قراءة موقعك الآن',
    checking: 'يظهر مكانك لك وحدك، لمدة دقيقة',
    punching: 'تجري قراءة موقعك لهذا التسجيل',
  },
  sharing: {
    sign: 'تجري مشاركة موقعك المباشر',
    noticeTitle: 'تجري مشاركة موقعك مع مديرك',
    noticeBody: 'تتوقف المشاركة عند الاستراحة أو تسجيل الانصراف.',
  },
  result: {
    locating: 'جارٍ تحديد مكانك…',
    locatingMessage: 'وقتك محفوظ. أبقِ التطبيق مفتوحًا لحظة.',
    sending: 'جارٍ فحص تسجيلك…',
    sendingMessage: 'وقتك محفوظ.',
    pending: 'بانتظار المزامنة',
    pendingMessage_zero: 'لا توجد تسجيلات بانتظار الإرسال.',
    pendingMessage_one: 'محفوظ على هذا الهاتف بوقته الفعلي، وسيُرسل فور توفر الاتصال.',
    pendingMessage_two:
      'تسجيلان محفوظان على هذا الهاتف بوقتيهما الفعليين، وسيُرسلان فور توفر الاتصال.',
    pendingMessage_few:
      '{{count}} تسجيلات محفوظة على هذا الهاتف بأوقاتها الفعلية، وستُرسل فور توفر الاتصال.',
    pendingMessage_many:
      '{{count}} تسجيلًا محفوظًا على هذا الهاتف بأوقاتها الفعلية، وستُرسل فور توفر الاتصال.',
    pendingMessage_other:
      '{{count}} تسجيل محفوظ على هذا الهاتف بأوقاتها الفعلية، وستُرسل فور توفر الاتصال.',
    verified: 'تم التحقق',
    stored: {
      distance: 'حُفظت مسافتك من موقع العمل فقط.',
      wifi: 'تم التأكيد عبر شبكة Wi-Fi المكتب.',
      coordinates: 'حُفظت إحداثياتك لأن المشاركة مفعّلة.',
    },
    flagged: 'قيد التدقيق: {{reason}}',
    flaggedMessage: 'ما زال وقتك محسوبًا، وسيراجعه أحد المديرين.',
  },
  refused: {
    in: 'لم يُسجَّل حضورك',
    out: 'لم يُسجَّل انصرافك',
    break_start: 'لم تُسجَّل بداية استراحتك',
    break_end: 'لم تُسجَّل نهاية استراحتك',
    dismiss: 'إزالة',
    dismissMessage: 'النسخة الوحيدة على هذا الهاتف. إن كنت قد عملت في ذلك الوقت فاطلب تصحيحًا أولًا.',
    single: { dismissTitle: 'هل تريد إزالة هذا التسجيل؟', dismissConfirm: 'إزالة التسجيل' },
    several: {
      title: 'لم تُحفظ هذه التسجيلات',
      dismissTitle: 'هل تريد إزالة هذه التسجيلات؟',
      dismissConfirm: 'إزالة التسجيلات',
    },
  },
  longShift: {
    title: 'هل نسيت تسجيل الانصراف؟',
    message: 'سجّلت حضورك يوم {{start}}. تسجيل الانصراف الآن سيخضع للتدقيق.',
    action: 'إدخال وقت انتهائي',
  },
  access: {
    denied: 'إذن الموقع متوقف',
    approximate: 'الموقع الدقيق متوقف',
    services_off: 'خدمة الموقع متوقفة على هذا الهاتف',
    purpose: 'يحتاجه Shiftmark لتأكيد وجودك في موقع العمل.',
    withWifi: 'ما زال بإمكانك التسجيل عبر شبكة Wi-Fi المكتب.',
    withoutWifi: 'ما زال بإمكانك التسجيل، وسيراجعه أحد المديرين.',
    openSettings: 'فتح الإعدادات',
  },
  rationale: {
    title: 'أكّد وجودك في موقع العمل',
    messages: {
      clockIn:
        'وقت حضورك محفوظ. سيطلب هاتفك الآن إذن الموقع الدقيق. إن لم يتوفر الموقع خلال 30 ثانية فسيراجع أحد المديرين هذا التسجيل.',
      positionCheck:
        'يقارن Shiftmark كل تسجيل بنطاق موقع العمل. سيطلب هاتفك الآن إذن الموقع الدقيق.',
    },
    when: { title: 'أثناء العمل فقط', text: 'يُقرأ عند التسجيل وخلال الدوام.' },
    what: { title: 'تُحفظ المسافة فقط', text: 'لا تُحفظ إحداثياتك إلا إذا فعّلت المشاركة.' },
    never: { title: 'وقتك الخاص لك', text: 'يتوقف في الاستراحات وعند تسجيل الانصراف.' },
    continue: 'متابعة',
  },
  noSite: {
    title: 'اطلب من مديرك تعيين موقع عمل لك',
    message: 'فور تعيينه يمكنك تسجيل حضورك هنا بضغطة واحدة.',
    checkAgain: 'تحقّق مجددًا',
    managerTitle: 'ليس لديك موقع عمل بعد',
    managerMessage: 'لتسجيل حضورك، افتح أحد المواقع وأضف اسمك إلى موظفيه.',
    openSites: 'فتح المواقع',
  },
};
