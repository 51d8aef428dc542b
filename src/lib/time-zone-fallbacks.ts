/** Every zone added from tzdata 2016f, the data of Android 7.0, to 2026f. */
const NEWER_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'America/Punta_Arenas': 'America/Argentina/Ushuaia',
  'Asia/Atyrau': 'Asia/Aqtau',
  'Asia/Famagusta': 'Asia/Nicosia',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Europe/Saratov': 'Europe/Samara',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Hermes accepts only the zone names that the phone lists. Each fallback has the same current rules. */
export const TIME_ZONE_FALLBACKS: Record<string, string> = {
  ...NEWER_ZONES,
  // iOS has only the older name in `knownTimeZoneNames`.
  'Asia/Kolkata': 'Asia/Calcutta',
};
