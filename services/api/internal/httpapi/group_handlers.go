package httpapi

import (
	"bytes"
	"context"
	"io"
)

func (h handlers) ListGroups(ctx context.Context, _ ListGroupsRequestObject) (ListGroupsResponseObject, error) {
	groups, err := h.Groups.ListGroups(ctx, getUserID(ctx))
	return ListGroups200JSONResponse(groups), err
}

func (h handlers) CreateGroup(
	ctx context.Context,
	request CreateGroupRequestObject,
) (CreateGroupResponseObject, error) {
	group, err := h.Groups.CreateGroup(ctx, getUserID(ctx), request.Body.Name)
	return CreateGroup200JSONResponse(group), err
}

func (h handlers) PreviewGroup(
	ctx context.Context,
	request PreviewGroupRequestObject,
) (PreviewGroupResponseObject, error) {
	preview, err := h.Groups.PreviewGroup(ctx, getUserID(ctx), request.Body.InviteCode)
	return PreviewGroup200JSONResponse(preview), err
}

func (h handlers) JoinGroup(ctx context.Context, request JoinGroupRequestObject) (JoinGroupResponseObject, error) {
	group, err := h.Groups.JoinGroup(ctx, getUserID(ctx), request.Body.InviteCode)
	return JoinGroup200JSONResponse(group), err
}

func (h handlers) GetGroup(ctx context.Context, request GetGroupRequestObject) (GetGroupResponseObject, error) {
	group, err := h.Groups.GetGroup(ctx, getUserID(ctx), request.ID)
	return GetGroup200JSONResponse(group), err
}

func (h handlers) RenameGroup(
	ctx context.Context,
	request RenameGroupRequestObject,
) (RenameGroupResponseObject, error) {
	group, err := h.Groups.RenameGroup(ctx, getUserID(ctx), request.ID, request.Body.Name)
	return RenameGroup200JSONResponse(group), err
}

func (h handlers) DeleteGroup(
	ctx context.Context,
	request DeleteGroupRequestObject,
) (DeleteGroupResponseObject, error) {
	return DeleteGroup204Response{}, h.Groups.DeleteGroup(ctx, getUserID(ctx), request.ID)
}

func (h handlers) LeaveGroup(ctx context.Context, request LeaveGroupRequestObject) (LeaveGroupResponseObject, error) {
	return LeaveGroup204Response{}, h.Groups.LeaveGroup(ctx, getUserID(ctx), request.ID)
}

func (h handlers) RemoveGroupMember(
	ctx context.Context,
	request RemoveGroupMemberRequestObject,
) (RemoveGroupMemberResponseObject, error) {
	return RemoveGroupMember204Response{}, h.Groups.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h handlers) RotateInviteCode(
	ctx context.Context,
	request RotateInviteCodeRequestObject,
) (RotateInviteCodeResponseObject, error) {
	group, err := h.Groups.RotateInviteCode(ctx, getUserID(ctx), request.ID)
	return RotateInviteCode200JSONResponse(group), err
}

func (h handlers) TransferGroup(
	ctx context.Context,
	request TransferGroupRequestObject,
) (TransferGroupResponseObject, error) {
	return TransferGroup204Response{}, h.Groups.TransferGroup(ctx, getUserID(ctx), request.ID, request.Body.UserID)
}

func (h handlers) MuteGroup(ctx context.Context, request MuteGroupRequestObject) (MuteGroupResponseObject, error) {
	return MuteGroup204Response{}, h.Groups.MuteGroup(ctx, getUserID(ctx), request.ID, request.Body.IsMuted)
}

func (h handlers) NudgeGroup(ctx context.Context, request NudgeGroupRequestObject) (NudgeGroupResponseObject, error) {
	result, err := h.Groups.NudgeGroup(ctx, getUserID(ctx), request.ID)
	return NudgeGroup200JSONResponse(result), err
}

func (h handlers) SetGroupPhoto(
	ctx context.Context,
	request SetGroupPhotoRequestObject,
) (SetGroupPhotoResponseObject, error) {
	upload, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	version, err := h.Groups.SetPhoto(ctx, getUserID(ctx), request.ID, upload)
	return SetGroupPhoto200JSONResponse{PhotoVersion: version}, err
}

func (h handlers) GetGroupPhoto(
	ctx context.Context,
	request GetGroupPhotoRequestObject,
) (GetGroupPhotoResponseObject, error) {
	jpeg, err := h.Groups.GetPhoto(ctx, getUserID(ctx), request.ID)
	return GetGroupPhoto200ImageJpegResponse{Body: bytes.NewReader(jpeg)}, err
}

func (h handlers) DeleteGroupPhoto(
	ctx context.Context,
	request DeleteGroupPhotoRequestObject,
) (DeleteGroupPhotoResponseObject, error) {
	return DeleteGroupPhoto204Response{}, h.Groups.DeletePhoto(ctx, getUserID(ctx), request.ID)
}
