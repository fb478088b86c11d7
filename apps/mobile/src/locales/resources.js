import ar from './ar.json';
import practice_ar from './practice.ar.json';
import premium_ar from './premium.ar.json';
import settings_ar from './settings.ar.json';
import social_ar from './social.ar.json';
import en from './en.json';
import practice_en from './practice.en.json';
import premium_en from './premium.en.json';
import settings_en from './settings.en.json';
import social_en from './social.en.json';

export const resources = {
  en: { translation: { ...en, ...practice_en, ...premium_en, ...settings_en, ...social_en } },
  ar: { translation: { ...ar, ...practice_ar, ...premium_ar, ...settings_ar, ...social_ar } },
};
