/** The clinician page's own CSS. Each selector starts with `.first`. */
export const CLINICIAN_RULES = '';
