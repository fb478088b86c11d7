import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteGroupPhoto, fetchGroupPhoto, uploadGroupPhoto } from '../api/groupPhoto';
import {
  createGroup,
  deleteGroup,
  fetchGroup,
  fetchGroupPreview,
  fetchGroups,
  joinGroup,
  leaveGroup,
  nudgeGroup,
  removeMember,
  renameGroup,
  rotateInviteCode,
  setGroupMuted,
  transferGroup,
} from '../api/groups';
import { useUser } from '../context/UserContext';
import { patchQuery, refreshQueries, replaceItem } from '../services/queryUpdates';
import { useApiMutation } from './useApiMutation';
import { CIRCLE_KEY } from './useCircle';

/** The prefix of the list's key and of each group's. */
export const GROUPS_KEY = ['groups'];
const LIST_KEY = [...GROUPS_KEY, 'list'];
const getGroupKey = (groupId) => [...GROUPS_KEY, 'detail', groupId];

export function useGroups() {
  const { client } = useUser();
  return useQuery({ queryKey: LIST_KEY, queryFn: () => fetchGroups(client) });
}

/** The query's data is null once the user is no longer a member. */
export function useGroup(groupId) {
  const { client } = useUser();
  return useQuery({ queryKey: getGroupKey(groupId), queryFn: () => fetchGroup(client, groupId) });
}

/** Returns the photo's URI, or undefined without one, while it loads, or if it cannot. */
export function useGroupPhoto({ id, photoVersion }) {
  const { client } = useUser();
  return useQuery({
    queryKey: ['groupPhoto', id, photoVersion],
    queryFn: () => fetchGroupPhoto(client, id, photoVersion),
    enabled: photoVersion !== null,
    staleTime: Infinity,
    meta: { isPersisted: false },
  }).data;
}

function createPreviewOptions(client, inviteCode) {
  return {
    queryKey: ['groupPreview', inviteCode],
    queryFn: () => fetchGroupPreview(client, inviteCode),
    // Long enough for the invite screen to reuse the look-up of a typed code.
    gcTime: 2000,
    staleTime: 2000,
    meta: { isPersisted: false },
  };
}

export function useGroupPreview(inviteCode) {
  return useQuery(createPreviewOptions(useUser().client, inviteCode));
}

/** Returns a function that looks an invite code up, and rejects if no group has it. */
export function useLookUpGroup() {
  const { client } = useUser();
  const queryClient = useQueryClient();
  const immediateFailure = { retry: false, networkMode: 'always' };
  return (inviteCode) =>
    queryClient.fetchQuery({ ...createPreviewOptions(client, inviteCode), ...immediateFailure });
}

/** For a request that responds with the group, whose screen can then open without a wait. */
function useGroupResponseMutation(request) {
  const { client } = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => request(client, variables),
    onSuccess(group) {
      queryClient.setQueryData(getGroupKey(group.id), group);
      refreshQueries(queryClient, LIST_KEY);
    },
  });
}

export const useJoinGroup = () => useGroupResponseMutation(joinGroup);

/** Renames the group with `groupId`, or creates a group if that is undefined. */
export function useSaveGroupName(groupId) {
  return useGroupResponseMutation((client, name) =>
    groupId ? renameGroup(client, groupId, name) : createGroup(client, name),
  );
}

/** A mutation that calls `request(client, groupId, variables)`. */
function useGroupMutation(request, groupId, otherKeys = []) {
  return useApiMutation(
    (client, variables) => request(client, groupId, variables),
    [LIST_KEY, getGroupKey(groupId), ...otherKeys],
  );
}

// The nudge limit is shared with Circle, so a group nudge can mark a friend as nudged.
export const useNudgeGroup = (groupId) => useGroupMutation(nudgeGroup, groupId, [CIRCLE_KEY]);
export const useSetGroupMuted = (groupId) => useGroupMutation(setGroupMuted, groupId);
export const useRotateInviteCode = (groupId) => useGroupMutation(rotateInviteCode, groupId);
export const useRemoveMember = (groupId) => useGroupMutation(removeMember, groupId);
export const useTransferGroup = (groupId) => useGroupMutation(transferGroup, groupId);
export const useUploadGroupPhoto = (groupId) => useGroupMutation(uploadGroupPhoto, groupId);
export const useDeleteGroupPhoto = (groupId) => useGroupMutation(deleteGroupPhoto, groupId);

/** Deletes the group for its owner, and leaves it for a member. */
export function useExitGroup({ id, role }) {
  const exitGroup = role === 'owner' ? deleteGroup : leaveGroup;
  return useApiMutation((client) => exitGroup(client, id), [LIST_KEY]);
}

export function applyGroupProgress(queryClient, { groupId, userId, isCompleted }) {
  patchQuery(queryClient, getGroupKey(groupId), (group) => ({
    ...group,
    members: replaceItem(group.members, userId, (member) => ({ ...member, isCompleted })),
  }));
  refreshQueries(queryClient, LIST_KEY);
}

export function refreshGroup(queryClient, groupId) {
  refreshQueries(queryClient, getGroupKey(groupId));
  refreshQueries(queryClient, LIST_KEY);
}
