import { getDaysBetween } from '../../domain/calendar';
import { getGoal } from '../../domain/goal';
import { planReminders } from '../../domain/reminders';
import { i18n } from '../../locales/i18n';

/**
 * Returns the planned occurrences with their text in the current language. An id holds everything
 * that the text and the instant depend on, so equal ids are equal notifications.
 */
export function createNotificationPlan(settings, journey, now) {
  return planReminders(settings, journey, now).map((occurrence) => {
    const day = getDaysBetween(journey.startDate, occurrence.date) + 1;
    return {
      ...occurrence,
      id: `reminder:${occurrence.firesAt}:${day}:${i18n.language}`,
      title: i18n.t('reminders.notification.title'),
      body: i18n.t('reminders.notification.body', { day, goal: getGoal(day) }),
    };
  });
}
