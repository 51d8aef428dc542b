export const profileScreens = {};
