/** The family page's own CSS. Each selector starts with `.first`. */
export const FAMILY_RULES = '';
