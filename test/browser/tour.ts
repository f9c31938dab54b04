import { CANVAS_TOKENS } from '../../dev/standins/school/sampleSchool';
import { aCalendar, aMoodleEvent } from '../fixtures/calendars';
import { anAddress } from '../harness/signIn';
import { button, choose, chooseCalendar, field, fillIn, openTab, row, tap, text } from './student';

// Each stop is reached from the one before, and names the control or words that show it is there.
const stop = (name, landmark, ...steps) => ({ name, landmark, steps });
const tab = (name) => (page) => openTab(page, name);
const pill = (name) => (page) => choose(page, name);
const typed = (fields) => (page) => fillIn(page, fields);
const toggle = (name) => (page) => page.getByRole('switch', { name }).click();
const visit = (path) => (page) => page.goto(path);

export const NEWCOMER = [
  stop('welcome', 'Try without account', visit('/')),
  stop('privacy', 'In the trial', 'Privacy'),
  stop('address', 'Enter your e-mail address', 'Back', 'Continue with e-mail', 'Send link'),
  stop(
    'inbox',
    'Check your inbox',
    (page) => field(page, 'E-mail address').fill(anAddress()),
    'Send link',
  ),
  stop('expired', 'Link expired, send a new one', visit('/sign-in#token=spent')),
  stop('empty-home', /^No submissions yet/, visit('/'), 'Try without account'),
  stop('invalid', 'Title is required', 'Add submission', typed({ Notes: 'Page 12' }), 'Save'),
  stop('question', 'Discard changes?', 'Back'),
  stop('empty-plan', 'Nothing planned', 'Discard', tab('Plan')),
  stop('empty-preview', 'Nothing to add', 'Plan my week'),
  stop('empty-insights', 'Month', 'Back', 'Insights'),
  stop('empty-timetable', 'Tap a cell to add a class.', 'Back', tab('Timetable')),
  stop('trial-settings', 'Coming later', tab('Settings')),
  stop('trial-links', 'Links need an account', 'Integrations'),
  stop('upgrade', 'Take your work everywhere', 'Upgrade from trial'),
  stop('import', 'Choose file', 'Back', 'Import calendar file'),
  stop('import-preview', '1 to add', (page) => {
    const nextWeek = new Date(Date.now() + 6e8).toISOString().replace(/[-:]|\.\d+/g, '');
    const essay = aMoodleEvent(
      1,
      '夏目漱石『こころ』の読書感想文 und Donaudampfschifffahrtsgesellschaft is due',
      nextWeek,
    );
    return chooseCalendar(page, aCalendar(essay));
  }),
  stop('long-title', '1 added', 'Import'),
];

export const WORK = [
  stop('home', 'Quadratics worksheet'),
  stop('search', 'Titration lab report', 'Search and filter', typed({ Search: 'lab' })),
  stop('done', 'Open', 'Close search', pill('Done')),
  stop(
    'detail',
    'Results table',
    pill('Open'),
    'Search and filter',
    typed({ Search: 'titration' }),
    (page) => row(page, 'Titration lab report').click(),
  ),
  stop('edit', 'Every class', 'Edit', 'Make it repeat'),
  stop('session', 'Duration in minutes', 'Back', 'Discard', 'Plan session'),
  stop('focus-now', '25 min', 'Back', 'Focus now'),
  stop('timer', 'Pause', 'Start'),
  stop('completion', 'Mark submission done?', 'Stop'),
  stop('break', 'until the next round', 'Take a break'),
  stop(
    'plan',
    'Plan my week',
    'Another round',
    (page) => text(page, 'Pause').waitFor(),
    'Close timer',
    'Back',
    tab('Plan'),
  ),
  stop('preview', 'Accept plan', 'Plan my week'),
  stop('move', 'Move session', (page) =>
    button(page, /^Move /)
      .first()
      .click(),
  ),
  stop('week', 'By subject', 'Close', 'Back', 'Insights'),
  stop('month', 'By subject', pill('Month')),
  stop('day', 'Day', pill('Day')),
  stop('overdue', 'New due date', visit('/submissions/overdue')),
  stop('missing', 'This submission isn’t here', visit('/submissions/gone')),
];

export const SETUP = [
  stop('timetable', 'Studio', tab('Timetable')),
  stop('class-sheet', 'Edit class', /^Maths, Tuesday, period 2/),
  stop('class', 'Colour', 'Edit class'),
  stop('periods', 'Periods per day', 'Back', 'Timetable settings'),
  stop('term', 'Week A starts on', /^Term and holidays/, toggle('A/B weeks')),
  stop('holiday', 'First day', /^Half term/),
  stop(
    'seven-by-twelve',
    'Sun',
    'Back',
    'Save',
    toggle('Show Saturday'),
    ...Array(6).fill('Raise periods per day'),
    'Save',
  ),
  stop('settings', 'Last sync', tab('Settings')),
  stop('notifications', 'The evening before', 'Notifications'),
  stop('preferences', 'Daily maximum', 'Back', 'Study preferences'),
  stop('integrations', 'Access token', 'Back', 'Integrations'),
  stop(
    'linked',
    /^Last sync/,
    (page, school) =>
      fillIn(page, { 'Canvas address': school.url, 'Access token': CANVAS_TOKENS.valid }),
    'Sync now',
  ),
  stop('courses', 'Subject', /^Courses/),
  stop('calendar-address', 'Copy address', 'Back', 'Back', 'Calendar address', 'Create address'),
  stop('backup', 'Save a backup', 'Back', 'Backup'),
  stop('delete', 'Delete everything', 'Back', 'Delete my account and data'),
  stop('offline', 'Offline – changes will sync', 'Back', tab('Home'), (page) =>
    page.context().setOffline(true),
  ),
];

/** A step that is not a function is the name of a button. */
export async function goTo({ steps, landmark }, page, school) {
  for (const step of steps)
    await (typeof step === 'function' ? step(page, school) : tap(page, step));
  await text(page, landmark).first().waitFor();
}
