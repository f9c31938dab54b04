import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MAX_TITLE_LENGTH } from '@foredue/core/records/submission';
import type { Search } from '@foredue/core/submissions/search';
import { useAppSelector } from '@/store/hooks';
import { selectEverySubject } from '@/store/records/selectors';
import { TextField } from '../forms/TextField';
import { SubjectChips } from './SubjectChips';

export function SearchFields({
  search,
  onChange,
}: {
  search: Search;
  onChange: (search: Search) => void;
}): ReactNode {
  const subjects = useAppSelector(selectEverySubject);
  return (
    <>
      <TextField
        hideLabel
        autoFocus
        label="Search"
        placeholder="Titles, notes and subjects"
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        value={search.query}
        onChangeText={(query) => onChange({ ...search, query })}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <SubjectChips
          subjects={subjects}
          value={search.subject}
          onChange={(subject) => onChange({ ...search, subject })}
        />
      </ScrollView>
    </>
  );
}
