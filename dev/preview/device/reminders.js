const hasPermission = () => localStorage.getItem('preview.notifications') !== 'denied';

export async function requestPermission() {
  return hasPermission();
}

export async function replaceAll(reminders) {
  const upcomingReminders = reminders.filter(reminder => reminder.at > Date.now());
  localStorage.setItem(
    'preview.reminders',
    JSON.stringify(hasPermission() ? upcomingReminders : []),
  );
}

/** Simulate a press with `dispatchEvent(new CustomEvent('preview.reminderPress', {detail: bookingId}))`. */
export function subscribeToPress(listener) {
  const handlePress = event => listener(event.detail);
  window.addEventListener('preview.reminderPress', handlePress);
  return () => window.removeEventListener('preview.reminderPress', handlePress);
}
