import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkRow, Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function SettingsLinks(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Section title="Studying">
        <RowGroup>
          <LinkRow
            icon="notifications-outline"
            label="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <LinkRow
            icon="time-outline"
            label="Study preferences"
            onPress={() => navigation.navigate('StudyPreferences')}
          />
          <LinkRow
            icon="link-outline"
            label="Integrations"
            onPress={() => navigation.navigate('Integrations')}
          />
          <View role="button" aria-disabled accessible>
            <Row
              icon="albums-outline"
              tone="quiet"
              label="Memorization cards"
              detail="Coming later"
            />
          </View>
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <LinkRow
            icon="download-outline"
            label="Import calendar file"
            onPress={() => navigation.navigate('CalendarImport')}
          />
          <LinkRow
            icon="calendar-outline"
            label="Calendar address"
            onPress={() => navigation.navigate('CalendarAddress')}
          />
          <LinkRow
            icon="archive-outline"
            label="Backup"
            onPress={() => navigation.navigate('Backup')}
          />
          <LinkRow
            icon="shield-checkmark-outline"
            label="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
