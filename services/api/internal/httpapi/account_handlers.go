package httpapi

import "context"

func (h handlers) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	account, err := h.Accounts.GetAccount(ctx, getUserID(ctx))
	return GetAccount200JSONResponse(account), err
}

func (h handlers) UpdateAccount(
	ctx context.Context,
	request UpdateAccountRequestObject,
) (UpdateAccountResponseObject, error) {
	account, err := h.Accounts.UpdateAccount(ctx, getSession(ctx), *request.Body)
	return UpdateAccount200JSONResponse(account), err
}

func (h handlers) DeleteAccount(
	ctx context.Context,
	_ DeleteAccountRequestObject,
) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getUserID(ctx))
}

func (h handlers) GetReminders(ctx context.Context, _ GetRemindersRequestObject) (GetRemindersResponseObject, error) {
	settings, err := h.Accounts.GetReminders(ctx, getUserID(ctx))
	return GetReminders200JSONResponse(settings), err
}

func (h handlers) ReplaceReminders(
	ctx context.Context,
	request ReplaceRemindersRequestObject,
) (ReplaceRemindersResponseObject, error) {
	return ReplaceReminders200JSONResponse(
			*request.Body,
		), h.Accounts.ReplaceReminders(
			ctx,
			getSession(ctx),
			*request.Body,
		)
}

func (h handlers) SubmitReceipt(
	ctx context.Context,
	request SubmitReceiptRequestObject,
) (SubmitReceiptResponseObject, error) {
	entitlement, err := h.Billing.SubmitReceipt(ctx, getUserID(ctx), *request.Body)
	return SubmitReceipt200JSONResponse(entitlement), err
}
