/** Text outside the scrolling panel grows less, so that it leaves room for the map and the verdict. */
export const FIXED_TEXT_PROPS = { maxFontSizeMultiplier: 1.4 };
