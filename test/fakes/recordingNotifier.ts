/** A Notifier that records what is scheduled. `answer` is what the student says when asked. */
export function recordingNotifier({ answer = 'granted' } = {}) {
  let permission = 'undetermined';
  const listeners = new Set();
  const notifier = {
    reminders: [],
    timesAsked: 0,
    timesSettingsOpened: 0,
    tap: (reminder) => listeners.forEach((listener) => listener(reminder.target)),

    permission: async () => permission,
    async requestPermission() {
      notifier.timesAsked += 1;
      return (permission = answer);
    },
    async schedule(reminder) {
      if (permission !== 'granted') return 'denied';
      notifier.reminders.push(reminder);
      return 'scheduled';
    },
    scheduled: async () => [...notifier.reminders],
    async cancel(id) {
      notifier.reminders = notifier.reminders.filter((reminder) => reminder.id !== id);
    },
    async clear() {
      notifier.reminders = [];
    },
    onOpened(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async openSettings() {
      notifier.timesSettingsOpened += 1;
    },
  };
  return notifier;
}
