/** Limits of the business settings, shared by the server's request schemas and the app's forms. */
export const SETTINGS_LIMITS = {maxQuoteExpiryDays: 365, maxPaymentTermsDays: 365, maxWastePresetCount: 8} as const;

export const INVITE_LIFETIME_DAYS = 7;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

/** The prefix of links that open the installed app. */
export const APP_LINK_PREFIX = 'floorwright://';
