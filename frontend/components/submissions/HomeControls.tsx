import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { HomeList } from '@/hooks/submissions/useHomeList';
import { QuickAdd } from '../quickAdd/QuickAdd';
import { IconButton } from '../ui/IconButton';
import { Pills } from '../ui/Pills';
import { SearchFields } from './SearchFields';

const FILTERS = [
  { label: 'Open', value: 'open' },
  { label: 'Done', value: 'done' },
] as const;

export function HomeControls({ status, setStatus, search, setSearch }: HomeList): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="gap-3 px-5 pb-3">
      {search && <SearchFields search={search} onChange={setSearch} />}
      {/* Hidden rather than removed, so that a half-typed line outlasts a search. */}
      <View className={search ? 'hidden' : ''}>
        <QuickAdd>
          <IconButton
            kind="primary"
            icon="add"
            name="Add submission"
            onPress={() => navigation.navigate('NewSubmission')}
          />
        </QuickAdd>
      </View>
      <Pills name="Show" options={FILTERS} value={status} onChange={setStatus} />
    </View>
  );
}
