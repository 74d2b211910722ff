export const accountEn = {};

export const accountTr: typeof accountEn = {};
