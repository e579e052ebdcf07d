import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors, radius, spacing } from '../../../constants/theme';
import { useToday } from '../../../context/ClockContext';
import { useServices } from '../../../context/ServicesContext';
import { convertToLocalDate } from '../../../domain/dates';
import { useFormatter } from '../../../hooks/useFormatter';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface MonthCalendarProps {
  /** Local dates, `YYYY-MM-DD`. */
  selectedDate: string;
  allowsFuture: boolean;
  onSelect(localDate: string): void;
}

const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export function MonthCalendar({
  selectedDate,
  allowsFuture,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const today = useToday();
  const { formatFullDate } = useFormatter();
  const [month, setMonth] = useState(() => dayjs(selectedDate).startOf('month'));
  const firstWeekday = locale.countryCode === 'US' ? 0 : 1;

  function renderStepButton(count: 1 | -1, unit: 'Month' | 'Year'): ReactElement {
    const targetMonth = month.add(count, unit === 'Month' ? 'month' : 'year');
    const icons = unit === 'Month' ? MONTH_ICONS : YEAR_ICONS;
    const direction = count > 0 ? 'next' : 'previous';
    return (
      <IconButton
        icon={icons[direction]}
        label={t(`common.dates.${direction}${unit}`)}
        color={colors.accent}
        isDisabled={!allowsFuture && convertToLocalDate(targetMonth.toDate()) > today}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  function renderDay({
    date,
  }: {
    date?: { dateString: string; day: number };
  }): ReactElement | null {
    if (!date) return null;
    const isSelected = date.dateString === selectedDate;
    return (
      <Touchable
        role="radio"
        aria-label={formatFullDate(date.dateString)}
        aria-checked={isSelected}
        disabled={!allowsFuture && date.dateString > today}
        onPress={() => onSelect(date.dateString)}
        style={[
          styles.day,
          date.dateString === today && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText isTabular maxFontSizeMultiplier={1.4}>
          {date.day}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {renderStepButton(-1, 'Year')}
        {renderStepButton(-1, 'Month')}
        <AppText variant="strong" isCentered aria-live="polite" style={styles.cell}>
          {month.format('MMM YYYY')}
        </AppText>
        {renderStepButton(1, 'Month')}
        {renderStepButton(1, 'Year')}
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAY_OFFSETS.map(offset => (
          <AppText
            key={offset}
            variant="badge"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.cell}
          >
            {month.day(firstWeekday + offset).format('dd')}
          </AppText>
        ))}
      </View>
      {/* Calendar reads `current` once, so the key remounts it for each month. */}
      <Calendar
        key={month.valueOf()}
        current={convertToLocalDate(month.toDate())}
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={renderDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const MONTH_ICONS = { previous: 'chevron-back', next: 'chevron-forward' } as const;
const YEAR_ICONS = { previous: 'play-back-outline', next: 'play-forward-outline' } as const;

/** Replaces the library's header, whose arrows have no accessible name and step only by month. */
function EmptyHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginHorizontal: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  calendar: { minHeight: 264, paddingLeft: 0, paddingRight: 0 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primaryOutline },
  selected: { backgroundColor: colors.primary },
});
