import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { GROUP_NAME_MAX_LENGTH } from '../../api/groups';
import { BackHeader, Button, ErrorText, NameField, Screen } from '../../components/common';
import { DiscardGuard } from '../../components/social/DiscardGuard';
import { useSaveGroupName } from '../../hooks/useGroups';
import { useReturnToTab } from '../../hooks/useReturnToTab';
import { getErrorMessage } from '../../locales/errorMessage';

/** Creates a group, or with the params `{groupId, name}` renames one. */
export function GroupNameScreen({ route }) {
  const { groupId, name = '' } = route.params ?? {};
  const { t } = useTranslation();
  const { showGroup } = useReturnToTab();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name } });
  const save = useSaveGroupName(groupId);
  const submitName = handleSubmit((values) => save.isPending || save.mutate(values.name.trim()));
  const savedGroupId = save.data?.id;

  // In an effect, so that DiscardGuard has been released before the screen closes.
  useEffect(() => {
    if (savedGroupId) showGroup(savedGroupId);
  }, [savedGroupId, showGroup]);

  const header = <BackHeader title={t(groupId ? 'groups.rename' : 'groups.new')} />;
  const footer = (
    <Button
      label={t(groupId ? 'common.save' : 'groups.create')}
      isLoading={save.isPending}
      onPress={submitName}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <NameField
        control={control}
        name="name"
        maxLength={GROUP_NAME_MAX_LENGTH}
        label={t('groups.nameLabel')}
        placeholder={t('groups.namePlaceholder')}
        hint={t('groups.nameHint')}
        autoFocus
        onSubmitEditing={submitName}
      />
      <ErrorText message={save.error && getErrorMessage(save.error)} />
      <DiscardGuard isDirty={formState.isDirty && !savedGroupId} />
    </Screen>
  );
}
