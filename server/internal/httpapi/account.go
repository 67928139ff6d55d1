package httpapi

import (
	"context"

	"tercio/server/internal/account"
	"tercio/server/internal/apigen"
	"tercio/server/internal/locale"
)

func (a *api) SignUp(ctx context.Context, request apigen.SignUpRequestObject) (apigen.SignUpResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	session, err := a.backend.Accounts.SignUp(ctx, credentials, request.Body.Nickname, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.SignUp201JSONResponse{SessionJSONResponse: newSessionResponse(session)}, nil
}

func (a *api) SignIn(ctx context.Context, request apigen.SignInRequestObject) (apigen.SignInResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	session, err := a.backend.Accounts.SignIn(ctx, credentials, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.SignIn200JSONResponse{SessionJSONResponse: newSessionResponse(session)}, nil
}

func (a *api) SignOut(ctx context.Context, _ apigen.SignOutRequestObject) (apigen.SignOutResponseObject, error) {
	if err := a.backend.Accounts.SignOut(ctx, getSession(ctx)); err != nil {
		return nil, err
	}
	return apigen.SignOut204Response{}, nil
}

func (a *api) RequestPasswordReset(
	ctx context.Context, request apigen.RequestPasswordResetRequestObject,
) (apigen.RequestPasswordResetResponseObject, error) {
	language := locale.MatchLanguage(getOrZero(request.Params.AcceptLanguage))
	err := a.backend.Accounts.RequestPasswordReset(ctx, request.Body.Email, language, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.RequestPasswordReset202Response{}, nil
}

func (a *api) DeleteAccount(
	ctx context.Context, request apigen.DeleteAccountRequestObject,
) (apigen.DeleteAccountResponseObject, error) {
	if err := a.backend.Accounts.Delete(ctx, getSession(ctx).User, request.Body.Password); err != nil {
		return nil, err
	}
	return apigen.DeleteAccount204Response{}, nil
}

func newSessionResponse(session account.Session) apigen.SessionJSONResponse {
	return apigen.SessionJSONResponse{Token: session.Token, User: session.User}
}
