package httpapi

import (
	"context"
	"fmt"

	"tercio/server/internal/apigen"
)

func (a *api) GetChatMessages(
	ctx context.Context, request apigen.GetChatMessagesRequestObject,
) (apigen.GetChatMessagesResponseObject, error) {
	page, err := a.listChatMessages(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return apigen.GetChatMessages200JSONResponse(page), nil
}

func (a *api) listChatMessages(ctx context.Context, params apigen.GetChatMessagesParams) (apigen.ChatPage, error) {
	switch {
	case params.Since != nil && params.Before != nil:
		return apigen.ChatPage{}, fmt.Errorf("%w: since and before are mutually exclusive", errInvalidRequest)
	case params.Since != nil:
		return a.backend.Chat.ListChanges(ctx, *params.Since)
	case params.Before != nil:
		return a.backend.Chat.ListBefore(ctx, *params.Before)
	default:
		return a.backend.Chat.ListLatest(ctx)
	}
}

func (a *api) CreateChatMessage(
	ctx context.Context, request apigen.CreateChatMessageRequestObject,
) (apigen.CreateChatMessageResponseObject, error) {
	message, err := a.backend.Chat.SendMessage(ctx, getUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return apigen.CreateChatMessage201JSONResponse(message), nil
}

func (a *api) ReportChatMessage(
	ctx context.Context, request apigen.ReportChatMessageRequestObject,
) (apigen.ReportChatMessageResponseObject, error) {
	if err := a.backend.Chat.ReportMessage(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return apigen.ReportChatMessage204Response{}, nil
}
