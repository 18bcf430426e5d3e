export const LINK_PREFIX = 'rackyield://';
