import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import {
  useDeleteGroupPhoto,
  useExitGroup,
  useRotateInviteCode,
  useSetGroupMuted,
  useUploadGroupPhoto,
} from '../../hooks/useGroups';
import { ActionSheet } from '../social/ActionSheet';

function useOwnerActions({ id: groupId, name, photoVersion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoPicker } = useServices();
  const photoUpload = useUploadGroupPhoto(groupId);
  const photoDeletion = useDeleteGroupPhoto(groupId);
  const rotation = useRotateInviteCode(groupId);

  async function choosePhoto() {
    const photo = await photoPicker.pickPhoto();
    if (photo) await photoUpload.mutateAsync(photo);
  }

  return [
    {
      id: 'rename',
      icon: 'create-outline',
      title: t('groups.rename'),
      run: () => navigation.navigate('GroupName', { groupId, name }),
    },
    {
      id: 'choosePhoto',
      icon: 'image-outline',
      title: t(photoVersion ? 'groups.photo.change' : 'groups.photo.add'),
      run: choosePhoto,
    },
    photoVersion && {
      id: 'removePhoto',
      icon: 'close-circle-outline',
      title: t('groups.photo.remove'),
      confirmation: { title: t('groups.photo.title'), message: t('groups.photo.message') },
      run: () => photoDeletion.mutateAsync(),
    },
    {
      id: 'rotate',
      icon: 'refresh-outline',
      title: t('groups.rotate.action'),
      confirmation: { title: t('groups.rotate.title'), message: t('groups.rotate.message') },
      run: () => rotation.mutateAsync(),
      successMessage: t('groups.rotate.done'),
    },
  ].filter(Boolean);
}

export function GroupMenu({ group, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: groupId, name, isMuted } = group;
  const isOwner = group.role === 'owner';
  const ownerActions = useOwnerActions(group);
  const mute = useSetGroupMuted(groupId);
  const exit = useExitGroup(group);
  const muteKey = isMuted ? 'groups.unmute' : 'groups.mute';
  const exitKey = isOwner ? 'groups.delete' : 'groups.leave';

  const muteAction = {
    id: 'mute',
    icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
    title: t(`${muteKey}.action`),
    run: () => mute.mutateAsync(!isMuted),
    successMessage: t(`${muteKey}.done`),
  };
  const reportAction = {
    id: 'report',
    icon: 'flag-outline',
    title: t('groups.report'),
    run: () => navigation.navigate('Report', { groupId, name }),
  };
  const exitAction = {
    id: 'exit',
    icon: isOwner ? 'trash-outline' : 'exit-outline',
    title: t(`${exitKey}.action`),
    isDestructive: true,
    confirmation: { title: t(`${exitKey}.title`, { name }), message: t(`${exitKey}.message`) },
    async run() {
      await exit.mutateAsync();
      navigation.popToTop();
    },
  };
  const actions = isOwner
    ? [...ownerActions, muteAction, exitAction]
    : [muteAction, reportAction, exitAction];

  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
