import { PHRASES } from '../domain/phrases';
import { createStoredRecord } from './createStoredRecord';

const DEFAULT_PREFERENCES = {
  /** 'system', 'light' or 'dark' */
  appearance: 'system',
  /** 'system' or one of LANGUAGES */
  language: 'system',
  phraseId: PHRASES[0].id,
  isHapticsEnabled: true,
  isClickEnabled: false,
  /** Focus mode plays a distinct haptic at each multiple of this count. */
  milestoneInterval: 33,
};

/** Preferences belong to the phone rather than the account, so they outlast a sign-out. */
export function createPreferences(services) {
  return createStoredRecord(services, 'sahar:preferences', DEFAULT_PREFERENCES);
}
