import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getDay, getPeriodIndex, getPeriodRange } from '../../domain/days';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../styles';
import { Divider, Icon, RadioRow, Sheet, Text, Touchable } from '../common';
import { Stepper } from './Stepper';

// The range has to fit between the two step buttons.
const MAX_FONT_SCALE = 1.4;

/** Chooses the 66 days that the grid shows: one step at a time, or from a list, newest first. */
export function PeriodPicker({ journey, periodIndex, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const lastIndex = getPeriodIndex(journey.journeyDay);
  const periodIndexes = Array.from({ length: lastIndex + 1 }, (_, offset) => lastIndex - offset);

  const getTitle = (index) =>
    index === 0 ? t('journey.firstPeriod') : t('journey.dayRange', getPeriodRange(index));

  function getDateRange(index) {
    const { firstDay, lastDay } = getPeriodRange(index);
    if (firstDay === journey.journeyDay) return t('journey.today');
    const formatDay = (journeyDay) => formatDate(getDay(journey, journeyDay).date, 'medium');
    const lastDate = index === lastIndex ? t('journey.today') : formatDay(lastDay);
    return t('journey.dateRange', { firstDate: formatDay(firstDay), lastDate });
  }

  const renderPeriod = ({ item: index }) => (
    <RadioRow
      title={getTitle(index)}
      caption={getDateRange(index)}
      isSelected={index === periodIndex}
      onPress={() => {
        onChange(index);
        setIsListOpen(false);
      }}
    />
  );

  return (
    <View style={styles.picker}>
      <Stepper
        value={periodIndex}
        min={0}
        max={lastIndex}
        previousLabel={t('journey.earlierDays')}
        nextLabel={t('journey.laterDays')}
        onChange={onChange}
      >
        <Touchable testID="period" onPress={() => setIsListOpen(true)} style={styles.current}>
          <View style={styles.title}>
            <Text
              variant="labelStrong"
              color="accent"
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.titleText}
            >
              {getTitle(periodIndex)}
            </Text>
            <Icon name="chevron-down" color="accent" size={14} />
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getDateRange(periodIndex)}
          </Text>
        </Touchable>
      </Stepper>
      {isListOpen && (
        <Sheet isList title={t('journey.allPeriods')} onClose={() => setIsListOpen(false)}>
          <FlatList
            role="radiogroup"
            data={periodIndexes}
            keyExtractor={String}
            renderItem={renderPeriod}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginBottom: spacing.xs },
  current: { alignSelf: 'stretch', justifyContent: 'center', minHeight: sizes.touchTarget },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  titleText: { flexShrink: 1 },
});
