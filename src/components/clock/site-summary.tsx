import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { SiteSelection } from '@/hooks/clock/use-selected-site';
import { useFormat } from '@/hooks/use-format';
import { useHasShortLines } from '@/hooks/use-has-short-lines';
import { hasArabicLetters } from '@/lib/bidi';

/** The summary is the screen's header, which does not scroll and so grows less than its body. */
const MAX_FONT_SCALE = 1.4;

const CAPTION_PROPS = {
  variant: 'caption',
  color: 'secondary',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
} as const;

export function SiteSummary({
  site,
  siteName,
}: Pick<SiteSelection, 'site' | 'siteName'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const hasShortLines = useHasShortLines();
  return (
    <View className="flex-1">
      <Text
        variant="rowTitle"
        numberOfLines={hasShortLines ? 4 : 2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {siteName}
      </Text>
      {site ? (
        <View className="flex-row gap-1">
          <Text {...CAPTION_PROPS} className="max-w-full shrink-0">
            {t('clock.site.zone', { radius: formatDistance(site.radiusM) })}
          </Text>
          {!hasShortLines && (
            <>
              <Text aria-hidden {...CAPTION_PROPS} className="shrink-0">
                ·
              </Text>
              <Text
                {...CAPTION_PROPS}
                numberOfLines={1}
                className="shrink"
                // In the opposite direction, the ellipsis would replace the start of the address.
                style={{ writingDirection: hasArabicLetters(site.address) ? 'rtl' : 'ltr' }}
              >
                {site.address}
              </Text>
            </>
          )}
        </View>
      ) : (
        <Text {...CAPTION_PROPS}>{t('clock.site.unassigned')}</Text>
      )}
    </View>
  );
}
