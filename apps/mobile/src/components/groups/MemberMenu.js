import { useTranslation } from 'react-i18next';

import { useRemoveMember, useTransferGroup } from '../../hooks/useGroups';
import { useModerationActions } from '../../hooks/useModerationActions';
import { ActionSheet } from '../social/ActionSheet';

export function MemberMenu({ group, member: { id, displayName: name }, onClose }) {
  const { t } = useTranslation();
  const removal = useRemoveMember(group.id);
  const transfer = useTransferGroup(group.id);
  const [reportAction, blockAction] = useModerationActions(id, name);

  const transferAction = {
    id: 'transfer',
    icon: 'key-outline',
    title: t('groups.transfer.action'),
    confirmation: {
      title: t('groups.transfer.title', { name }),
      message: t('groups.transfer.message'),
    },
    run: () => transfer.mutateAsync(id),
    successMessage: t('groups.transfer.done', { name }),
  };
  const removeAction = {
    id: 'remove',
    icon: 'person-remove-outline',
    title: t('groups.removeMember.action'),
    isDestructive: true,
    confirmation: {
      title: t('groups.removeMember.title', { name }),
      message: t('groups.removeMember.message'),
    },
    run: () => removal.mutateAsync(id),
  };
  const actions =
    group.role === 'owner'
      ? [transferAction, reportAction, removeAction, blockAction]
      : [reportAction, blockAction];

  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
