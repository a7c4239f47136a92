import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLinkOptions, type LinkOptions, type LinkTargetId } from '../../database/eventRules';
import { getRuleKey, RULE_SCOPES, type RuleScope } from '../../domain/eventRules';
import { extractTitleName } from '../../domain/extractTitleName';
import { findPlatform } from '../../domain/proposeStudents';
import { StudentLimitError } from '../../domain/studentLimit';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/form/Field';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCreateStudents } from '../findStudents/useCreateStudents';
import { EventCard } from './EventCard';
import { StudentChoiceList } from './StudentChoiceList';
import { useSaveEventChoice, type EventChoice } from './useSaveEventChoice';

export const LinkEventScreen = observer(function LinkEventScreen({
  route,
}: StaticScreenProps<LinkTargetId>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useStores();
  const createStudents = useCreateStudents();
  const saveChoice = useSaveEventChoice();
  const optionsQuery = useLiveQuery(findLinkOptions, route.params);
  // A choice removes the unmatched event, which must stay on screen during the exit transition.
  const [submittedOptions, setSubmittedOptions] = useState<LinkOptions | null>(null);
  const [selectedScope, setSelectedScope] = useState<RuleScope | null>(null);
  const options = optionsQuery.data ?? submittedOptions;
  const scope = selectedScope ?? (options?.target.seriesId ? 'series' : 'occurrence');
  const isLesson = 'lessonId' in route.params;

  async function createStudent(name: string, eventTitle: string): Promise<EventChoice['student']> {
    const [id] = await createStudents([{ name, platform: findPlatform(eventTitle) }]);
    return { id: id as string, name };
  }

  const submitAction = useAsyncAction(async (getStudent: () => Promise<EventChoice['student']>) => {
    if (!options) return;
    setSubmittedOptions(options);
    try {
      if (await saveChoice({ target: options.target, scope, student: await getStudent() }))
        navigation.goBack();
    } catch (error) {
      if (!(error instanceof StudentLimitError)) throw error;
      navigation.navigate('Unlock');
    }
  });

  function renderOptions(linkOptions: LinkOptions): ReactElement {
    const { target, activeStudents } = linkOptions;
    const scopeOptions = RULE_SCOPES.filter((value) => getRuleKey(target, value) !== null).map((value) => ({
      value,
      label: t(`calendar.scopes.${value}`),
    }));
    return (
      <ScreenScrollView>
        <EventCard
          title={target.title || t('calendar.untitledEvent')}
          span={target}
          student={activeStudents.find(({ id }) => id === target.lesson?.studentId) ?? null}
        >
          <Field label={t('calendar.scope')} hint={t(`calendar.scopeHints.${scope}`)}>
            <SegmentedControl
              label={t('calendar.scope')}
              options={scopeOptions}
              value={scope}
              onChange={setSelectedScope}
            />
          </Field>
        </EventCard>
        <StudentChoiceList
          options={linkOptions}
          proposedName={extractTitleName(target.title, settings.values.tutorName)?.name ?? null}
          onSelect={(student) => submitAction.run(async () => student)}
          onCreate={(name) => submitAction.run(() => createStudent(name, target.title))}
        />
      </ScreenScrollView>
    );
  }

  return (
    <Screen
      header={{
        navigationButton: 'close',
        title: t(isLesson ? 'calendar.changeStudent' : 'calendar.linkTitle'),
      }}
      footer={
        options && (
          <Button
            label={t(isLesson ? 'calendar.notALesson' : 'calendar.ignore')}
            icon={EyeOff}
            variant="secondary"
            shouldFill
            onPress={() => submitAction.run(async () => null)}
          />
        )
      }
    >
      <QueryView query={optionsQuery}>
        {() =>
          options ? (
            renderOptions(options)
          ) : (
            <EmptyState
              illustration="calendar"
              title={t('calendar.eventMissingTitle')}
              message={t('calendar.eventMissingMessage')}
              action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
});
