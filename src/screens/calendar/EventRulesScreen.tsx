import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteEventRule,
  listEventRules,
  restoreEventRules,
  type RuleListItem,
} from '../../database/eventRules';
import { toLocalDate } from '../../domain/localDate';
import { useAsyncAction } from '../../stores/useAsyncAction';
import { useFormatters } from '../../stores/useFormatters';
import { useLiveQuery } from '../../stores/useLiveQuery';
import { useStores } from '../../stores/useStores';
import { Avatar } from '../../ui/Avatar';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/QueryView';
import { Screen, ScreenList } from '../../ui/Screen';

function RuleRow({ rule }: { rule: RuleListItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { database, toasts } = useStores();
  const removeRule = useAsyncAction(async () => {
    const rules = await database.write((handle) => deleteEventRule(handle, { ruleId: rule.id }));
    toasts.showUndo(t('calendar.ruleRemoved'), () =>
      database.write((handle) => restoreEventRules(handle, { rules })),
    );
  });
  const title = rule.title || t('calendar.untitledEvent');
  const choiceText = rule.student
    ? t('calendar.linkedTo', { name: rule.student.name })
    : t('calendar.ignored');
  const scopeText =
    rule.scope === 'occurrence'
      ? formatDate(toLocalDate(rule.startTimeMs), 'dayMonthYear')
      : t(`calendar.ruleScopes.${rule.scope}`);

  return (
    <ListRow
      title={title}
      subtitle={`${choiceText}\n${scopeText}`}
      leading={
        rule.student ? <Avatar student={rule.student} size={36} /> : <IconTile icon={EyeOff} tone="neutral" />
      }
      actions={
        <IconButton
          icon={Undo2}
          label={t('calendar.removeRule', { title })}
          variant="secondary"
          isSmall
          onPress={removeRule.run}
        />
      }
    />
  );
}

export function EventRulesScreen(): ReactElement {
  const { t } = useTranslation();
  const rulesQuery = useLiveQuery(listEventRules);

  return (
    <Screen header={{ title: t('calendar.rulesTitle') }}>
      <QueryView query={rulesQuery}>
        {(rules) => (
          <ScreenList
            data={rules}
            keyExtractor={(rule) => rule.id}
            renderItem={({ item, index }) => (
              <ListCardItem index={index} itemCount={rules.length}>
                <RuleRow rule={item} />
              </ListCardItem>
            )}
            ListEmptyComponent={
              <EmptyState
                illustration="calendar"
                title={t('calendar.noRulesTitle')}
                message={t('calendar.noRulesMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
