package httpapi

import "context"

func (h handlers) GetCircle(ctx context.Context, _ GetCircleRequestObject) (GetCircleResponseObject, error) {
	circle, err := h.Circles.GetCircle(ctx, getUserID(ctx))
	return GetCircle200JSONResponse(circle), err
}

func (h handlers) RequestFriend(
	ctx context.Context,
	request RequestFriendRequestObject,
) (RequestFriendResponseObject, error) {
	result, err := h.Circles.RequestFriend(ctx, getUserID(ctx), request.Body.FriendCode)
	return RequestFriend200JSONResponse(result), err
}

func (h handlers) AcceptFriendRequest(
	ctx context.Context,
	request AcceptFriendRequestRequestObject,
) (AcceptFriendRequestResponseObject, error) {
	return AcceptFriendRequest204Response{}, h.Circles.AcceptRequest(ctx, getUserID(ctx), request.ID)
}

func (h handlers) DeclineFriendRequest(
	ctx context.Context,
	request DeclineFriendRequestRequestObject,
) (DeclineFriendRequestResponseObject, error) {
	return DeclineFriendRequest204Response{}, h.Circles.DeclineRequest(ctx, getUserID(ctx), request.ID)
}

func (h handlers) CancelFriendRequest(
	ctx context.Context,
	request CancelFriendRequestRequestObject,
) (CancelFriendRequestResponseObject, error) {
	return CancelFriendRequest204Response{}, h.Circles.CancelRequest(ctx, getUserID(ctx), request.ID)
}

func (h handlers) RemoveFriend(
	ctx context.Context,
	request RemoveFriendRequestObject,
) (RemoveFriendResponseObject, error) {
	return RemoveFriend204Response{}, h.Circles.RemoveFriend(ctx, getUserID(ctx), request.UserID)
}

func (h handlers) ListBlocks(ctx context.Context, _ ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	blocks, err := h.Circles.ListBlocks(ctx, getUserID(ctx))
	return ListBlocks200JSONResponse(blocks), err
}

func (h handlers) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Circles.BlockUser(ctx, getUserID(ctx), request.UserID)
}

func (h handlers) UnblockUser(
	ctx context.Context,
	request UnblockUserRequestObject,
) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Circles.UnblockUser(ctx, getUserID(ctx), request.UserID)
}

func (h handlers) SendReport(ctx context.Context, request SendReportRequestObject) (SendReportResponseObject, error) {
	return SendReport204Response{}, h.Reports.SendReport(ctx, getUserID(ctx), *request.Body)
}

func (h handlers) SendNudge(ctx context.Context, request SendNudgeRequestObject) (SendNudgeResponseObject, error) {
	return SendNudge204Response{}, h.Nudges.NudgeFriend(ctx, getUserID(ctx), request.Body.ToUserID)
}

func (h handlers) ListUnseenNudges(
	ctx context.Context,
	_ ListUnseenNudgesRequestObject,
) (ListUnseenNudgesResponseObject, error) {
	nudges, err := h.Nudges.ListUnseen(ctx, getUserID(ctx))
	return ListUnseenNudges200JSONResponse(nudges), err
}

func (h handlers) MarkNudgesSeen(
	ctx context.Context,
	request MarkNudgesSeenRequestObject,
) (MarkNudgesSeenResponseObject, error) {
	return MarkNudgesSeen204Response{}, h.Nudges.MarkSeen(ctx, getUserID(ctx), request.Body.Ids)
}
