/** `docs/privacy.md` gives operators the technical side. Change the two together. */
export const PRIVACY_NOTICE = {
  'In the trial':
    'Your work stays on this device. Foredue asks for no personal details and uploads none of it.',
  'With an account':
    'The Foredue server keeps your e-mail address or the id that Google or Twitter gives you, your time zone, and your submissions, sessions, timetable and study preferences. It uses them only to keep your devices in step. There are no adverts and no tracking.',
  Canvas:
    'Your Canvas token stays on this device. Each sync passes it through the server, which neither stores nor logs it. A phone keeps it in secure storage. A browser has none, so there it is encrypted with a key that pages cannot read; anyone who can use your browser profile could still use it.',
  'Calendars and Google Tasks':
    'The addresses of your school calendars and your Google permission are stored encrypted, so that the server can sync while the app is closed. With push on, titles, notes and due dates go to your Google Tasks. Anyone who has your private calendar address can read that calendar until you turn it off.',
  'Crash reports':
    'The phone app tells Firebase Crashlytics where in its code it failed, and on what kind of phone. Nothing that you wrote is sent. Browsers send no reports.',
  'Deleting your data':
    '“Delete my account and data” in Settings removes your records and your address from the server at once, and from each device when it next connects. Only a marker without your details stays, to tell those devices. Signing out removes your work from this device alone.',
};
