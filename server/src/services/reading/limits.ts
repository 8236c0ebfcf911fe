export const MAX_PAGES = 100;
/** Above the 108 MP that phone cameras save. */
export const MAX_PIXELS = 120e6;
