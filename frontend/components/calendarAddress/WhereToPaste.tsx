import type { ReactNode } from 'react';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';

export function WhereToPaste(): ReactNode {
  return (
    <Section title="Where to paste it">
      <RowGroup>
        <Row icon="logo-apple" label="Apple Calendar" detail="Add Subscription Calendar" />
        <Row
          icon="logo-google"
          label="Google Calendar"
          detail="On a computer: Other calendars, From URL"
        />
        <Row icon="logo-microsoft" label="Outlook" detail="Add calendar, Subscribe from web" />
      </RowGroup>
      <Hint>Some calendars take up to a day to show a change.</Hint>
    </Section>
  );
}
