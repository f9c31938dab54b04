import { expect, test } from 'vitest';
import { canvasAddress, feedAddress } from '@foredue/core/imports/schoolAddress';

test.each([
  'school.instructure.com',
  ' School.Instructure.COM ',
  'HTTPS://school.instructure.com/',
  'http://school.instructure.com',
  'https://school.instructure.com:443/api/v1',
  'https://school.instructure.com/courses/7/assignments?sort=date#top',
  'school.instructure.com?login_success=1',
])('"%s" is the school’s Canvas', (pasted) => {
  expect(canvasAddress.validateSync(pasted)).toBe('https://school.instructure.com');
});

test.each(['my school', 'canvas', 'sam@school.example', 'ftp://school.example', 'https://'])(
  '"%s" is refused with an example',
  (pasted) => {
    expect(() => canvasAddress.validateSync(pasted)).toThrow(/such as school.instructure.com/);
  },
);

test.each([
  ['webcal://School.example/feeds/User_AbC.ics', 'https://school.example/feeds/User_AbC.ics'],
  ['school.example/export.php?token=AbC\n', 'https://school.example/export.php?token=AbC'],
  ['webcal://127.0.0.1:4000/a.ics', 'http://127.0.0.1:4000/a.ics'],
  ['https://127.0.0.1:4000/a.ics', 'https://127.0.0.1:4000/a.ics'],
])('the feed %j is read at %s', (pasted, address) => {
  expect(feedAddress.validateSync(pasted)).toBe(address);
});
