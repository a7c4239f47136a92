import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEARCH_PAGE_SIZE, searchNotebook, type SearchResults } from '../../database/search';
import { hasSearchTerms } from '../../domain/searchTerms';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { Button } from '../../ui/Button';
import { ListCard, ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/form/SearchField';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList, ScreenScrollView } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/theme/tokens';
import { NoteResultRow, StudentResultRow } from './SearchResultRows';

const INITIAL_LIMITS = { studentLimit: 5, noteLimit: SEARCH_PAGE_SIZE };

interface SearchResultListProps {
  results: SearchResults;
  onLoadMoreStudents: () => void;
  onLoadMoreNotes: () => void;
}

function SearchResultList({
  results,
  onLoadMoreStudents,
  onLoadMoreNotes,
}: SearchResultListProps): ReactElement {
  const { terms, students, notes, hasMoreStudents, hasMoreNotes } = results;
  const { t } = useTranslation();

  if (students.length + notes.length === 0) {
    const hasTerms = hasSearchTerms(terms);
    return (
      <ScreenScrollView contentContainerStyle={styles.aboveKeyboard}>
        <EmptyState
          illustration={hasTerms ? 'search' : 'notebook'}
          title={t(hasTerms ? 'common.noMatches' : 'search.promptTitle')}
          message={t(hasTerms ? 'search.noMatchesMessage' : 'search.promptMessage')}
        />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenList
      // A new query starts at the top of the list.
      key={JSON.stringify(terms)}
      data={notes}
      keyExtractor={({ lessonId }) => lessonId}
      keyboardDismissMode="on-drag"
      onEndReached={hasMoreNotes ? onLoadMoreNotes : undefined}
      ListHeaderComponent={
        <>
          {students.length > 0 && (
            <>
              <SectionHeading title={t('common.drawer.Students')} />
              <ListCard>
                {students.map((student) => (
                  <StudentResultRow key={student.id} student={student} terms={terms} />
                ))}
                {hasMoreStudents && (
                  <Button label={t('students.showMore')} variant="plain" onPress={onLoadMoreStudents} />
                )}
              </ListCard>
            </>
          )}
          {notes.length > 0 && <SectionHeading title={t('search.notes')} />}
        </>
      }
      renderItem={({ item, index }) => (
        <ListCardItem index={index} itemCount={notes.length}>
          <NoteResultRow note={item} terms={terms} />
        </ListCardItem>
      )}
    />
  );
}

export function SearchScreen({
  route,
}: StaticScreenProps<{ initialText: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState({ searchText: route.params?.initialText ?? '', ...INITIAL_LIMITS });
  const query = useLiveQuery(searchNotebook, request);

  return (
    <Screen header={{ navigationButton: 'back', title: t('common.search') }}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          value={request.searchText}
          placeholder={t('search.placeholder')}
          onChangeText={(searchText) => setRequest({ searchText, ...INITIAL_LIMITS })}
        />
      </View>
      <QueryView query={query}>
        {(results) => (
          <SearchResultList
            results={results}
            onLoadMoreStudents={() =>
              setRequest({ ...request, studentLimit: results.students.length + SEARCH_PAGE_SIZE })
            }
            onLoadMoreNotes={() =>
              setRequest({ ...request, noteLimit: results.notes.length + SEARCH_PAGE_SIZE })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  aboveKeyboard: { flexGrow: 0 },
});
