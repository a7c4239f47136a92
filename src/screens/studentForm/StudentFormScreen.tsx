import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { findStudentWithPrice } from '../../database/studentOverview';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useRetainedQuery } from '../../stores/useRetainedQuery';
import { useStores } from '../../stores/useStores';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { DeletedStudentState } from '../students/DeletedStudentState';
import { StudentForm } from './StudentForm';

const EditStudentForm = observer(function EditStudentForm({
  studentId,
}: {
  studentId: string;
}): ReactElement {
  const query = useRetainedQuery(
    useLiveQuery(findStudentWithPrice, { studentId, todayDate: useStores().clock.todayDate }),
  );
  if (query.data) return <StudentForm {...query.data} />;
  return (
    <Screen header={{ navigationButton: 'close' }}>
      <ScreenScrollView>
        <QueryView query={query}>{() => <DeletedStudentState />}</QueryView>
      </ScreenScrollView>
    </Screen>
  );
});

export function StudentFormScreen({ route }: StaticScreenProps<{ studentId?: string }>): ReactElement {
  const { studentId } = route.params;
  return studentId === undefined ? <StudentForm /> : <EditStudentForm studentId={studentId} />;
}
