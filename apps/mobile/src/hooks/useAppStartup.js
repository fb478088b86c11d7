import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { i18n, LANGUAGES } from '../locales/i18n';
import { fontAssets } from '../styles';
import { useStore } from './useStore';

function resolveLanguage(preference, device) {
  if (preference !== 'system') return preference;
  return device.getLanguages().find((language) => LANGUAGES.includes(language)) ?? LANGUAGES[0];
}

/** Loads what the first screen needs, all of it from the phone. Returns whether that is done. */
export function useAppStartup({ auth, preferences, device, layoutDirection, network, appState }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isSessionRestored = useStore(auth, (state) => state.status !== 'restoring');
  const languagePreference = useStore(preferences, (state) => state?.language);

  useEffect(() => {
    preferences.load();
    auth.restore();
  }, [auth, preferences]);

  useEffect(() => {
    onlineManager.setOnline(network.isOnline());
    onlineManager.setEventListener(network.subscribe);
    focusManager.setEventListener(appState.subscribe);
  }, [network, appState]);

  useEffect(() => {
    if (!languagePreference) return;
    i18n.changeLanguage(resolveLanguage(languagePreference, device));
    layoutDirection.apply(i18n.dir());
  }, [languagePreference, device, layoutDirection]);

  return Boolean((areFontsLoaded || fontError) && isSessionRestored && languagePreference);
}
