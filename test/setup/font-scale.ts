import { setFontScale } from '@test/font-scale';

// The Jest preset's font scale is 2.
beforeEach(() => {
  setFontScale(1);
});
