import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { i18n, LANGUAGES } from '../locales/i18n';
import { fontAssets } from '../styles';
import { useStore } from './useStore';

/** Applies the preferred language and its direction. Returns whether the first one is applied. */
function useAppliedLanguage({ preferences, device, layoutDirection, appState, crashReports }) {
  const [isApplied, setIsApplied] = useState(false);
  const preference = useStore(preferences, (state) => state?.language);
  // Android changes the phone's language without restarting the app.
  const deviceLanguage = useSyncExternalStore(
    appState.subscribe,
    () => device.getLanguages().find((language) => LANGUAGES.includes(language)) ?? LANGUAGES[0],
  );
  const language = preference === 'system' ? deviceLanguage : preference;

  useEffect(() => {
    async function applyLanguage() {
      // A new direction reloads the app, which then reads the preference from storage.
      await preferences.waitForWrite();
      await i18n.changeLanguage(language);
      await layoutDirection.apply(i18n.dir());
    }
    if (!language) return;
    applyLanguage()
      .catch((error) => crashReports.recordError(error, 'language'))
      .then(() => setIsApplied(true));
  }, [language, preferences, layoutDirection, crashReports]);

  return isApplied;
}

/** Loads what the first screen needs, all of it from the phone. Returns whether that is done. */
export function useAppStartup(services) {
  const { auth, invites, preferences, network, appState } = services;
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isSessionRestored = useStore(auth, (state) => state.status !== 'restoring');
  const isLanguageApplied = useAppliedLanguage(services);

  useEffect(() => {
    preferences.load();
    auth.restore();
  }, [auth, preferences]);

  useEffect(() => invites.start(), [invites]);

  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(appState.subscribe);
  }, [network, appState]);

  return Boolean((areFontsLoaded || fontError) && isSessionRestored && isLanguageApplied);
}
