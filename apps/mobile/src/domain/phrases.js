/** The first phrase is the default. Meanings and sources are in the locale files, by `id`. */
export const PHRASES = [
  {
    id: 'astaghfirullah',
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    transliteration: 'Astaghfirullah',
  },
  {
    id: 'waAtubuIlayh',
    arabic: 'أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ',
    transliteration: 'Astaghfirullaha wa atubu ilayh',
  },
  {
    id: 'rabbighfirLi',
    arabic: 'رَبِّ اغْفِرْ لِي وَتُبْ عَلَيَّ إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ',
    transliteration: "Rabbighfir li wa tub 'alayya innaka antat-Tawwabur-Rahim",
  },
  {
    id: 'alHayyulQayyum',
    arabic: 'أَسْتَغْفِرُ اللَّهَ الَّذِي لَا إِلَهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ وَأَتُوبُ إِلَيْهِ',
    transliteration: 'Astaghfirullahal-ladhi la ilaha illa huwal-Hayyul-Qayyumu wa atubu ilayh',
  },
];

export function getPhrase(phraseId) {
  return PHRASES.find((phrase) => phrase.id === phraseId) ?? PHRASES[0];
}
