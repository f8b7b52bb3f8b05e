/** Parses a typed whole number. Anything else yields NaN, which the field's schema then refuses. */
export const parseInteger = (text) => (/^\d+$/.test(text.trim()) ? Number(text) : NaN);
