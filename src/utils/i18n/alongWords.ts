export const alongEn = {};

export const alongTr: typeof alongEn = {};
