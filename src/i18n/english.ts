import en from './locales/en.json';

export const english = { ...en };
