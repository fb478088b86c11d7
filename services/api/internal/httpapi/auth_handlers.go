package httpapi

import "context"

func (h handlers) RequestCode(
	ctx context.Context,
	request RequestCodeRequestObject,
) (RequestCodeResponseObject, error) {
	return RequestCode204Response{}, h.Auth.RequestCode(ctx, *request.Body, getCaller(ctx).clientIP)
}

func (h handlers) VerifyCode(ctx context.Context, request VerifyCodeRequestObject) (VerifyCodeResponseObject, error) {
	signIn, err := h.Auth.VerifyCode(ctx, *request.Body, getCaller(ctx).clientIP)
	return VerifyCode200JSONResponse(signIn), err
}

func (h handlers) RefreshTokens(
	ctx context.Context,
	request RefreshTokensRequestObject,
) (RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshTokens(ctx, request.Body.RefreshToken)
	return RefreshTokens200JSONResponse(tokens), err
}

func (h handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.SignOut(ctx, getSession(ctx))
}

func (h handlers) SetPushToken(
	ctx context.Context,
	request SetPushTokenRequestObject,
) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, h.Auth.SetPushToken(ctx, getSession(ctx), *request.Body)
}
