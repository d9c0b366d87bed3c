/** Records the schedule, and never fires a reminder. */
export function createFakeReminderScheduler() {
  let scheduledReminders = [];

  return {
    listScheduledReminders: () => scheduledReminders,

    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
  };
}
